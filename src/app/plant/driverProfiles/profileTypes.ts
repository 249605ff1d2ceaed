import type { DataType, DeviceInput, DeviceOptions, TagOptions } from '../../../protocol/generated';
import type { OptionField, OptionTexts } from '../optionFields';

export type DeviceOptionField = OptionField<keyof DeviceOptions>;

export interface TagOptionField extends OptionField<keyof TagOptions> {
  /** Shown for tags of this type only. */
  readonly dataType?: DataType;
  /** Moves the field out of Advanced while the other options make it essential. */
  readonly isEssential?: (options: OptionTexts) => boolean;
}

interface AddressField {
  readonly label: string;
  readonly placeholder: string;
  readonly hint: string;
}

export interface TagProfile {
  readonly address: AddressField;
  /** How a value is read. Test read uses these. */
  readonly readFields: readonly TagOptionField[];
  /** How a command is sent. */
  readonly writeFields?: readonly TagOptionField[];
  /** The form field that a tapped field of the last message fills in. */
  readonly messageFieldTarget?: 'address' | 'options.valuePath';
  /** The start of a file that the import accepts. */
  readonly importExample: string;
}

/** Everything that the editors and the device screen know of one driver. */
export interface DriverProfile {
  readonly label: string;
  readonly description: string;
  /** Selects the driver in a request. */
  readonly identity: Pick<DeviceInput, 'protocol'> & Pick<DeviceOptions, 'driver'>;
  readonly address: AddressField;
  readonly deviceFields: readonly DeviceOptionField[];
  readonly getTagProfile: (options: DeviceOptions) => TagProfile;
  readonly hasCredentials?: boolean;
  readonly canBrowse?: boolean;
  /** The device connects to the server with a key, so there is no connection to test. */
  readonly hasGatewayKey?: boolean;
}
