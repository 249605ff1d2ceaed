export interface PushSender {
  register(deviceToken: string, userId: string): Promise<void>;
  send(userId: string, title: string, body: string, critical: boolean): Promise<void>;
}
