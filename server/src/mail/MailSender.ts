export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so that what users typed cannot become markup. */
  text: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}
