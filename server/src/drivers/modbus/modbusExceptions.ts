import { RequestError } from '../polling/RequestError.js';

interface ModbusRequestSummary {
  readonly unitId: number;
  readonly functionCode: number;
  /** Such as `holding:0`. */
  readonly address: string;
}

const ADVICE_BY_FUNCTION_CODE: Readonly<Record<number, string>> = {
  6: ' Set the device’s write function to 16.',
  22: ' A single bit of a register can’t be written safely without it. Use a coil or a whole register.',
};

export function convertModbusException(exceptionCode: number, request: ModbusRequestSummary): RequestError {
  const { unitId, functionCode, address } = request;
  const suffix = `(Modbus exception ${exceptionCode}).`;
  switch (exceptionCode) {
    case 1: {
      const advice = ADVICE_BY_FUNCTION_CODE[functionCode] ?? '';
      return new RequestError(
        'refused',
        `The device doesn’t support function ${functionCode} ${suffix}${advice}`,
      );
    }
    case 2:
      return new RequestError('refused', `Unit ${unitId} refused the address ${address} ${suffix}`);
    case 3:
      return new RequestError(
        'refused',
        `Unit ${unitId} refused the value or length at ${address} ${suffix}`,
      );
    case 5:
      return new RequestError('unanswered', `Unit ${unitId} is still working on the request ${suffix}`);
    case 6:
      return new RequestError('undelivered', `Unit ${unitId} is busy ${suffix}`);
    case 10:
      return new RequestError('undelivered', `The gateway has no route to unit ${unitId} ${suffix}`);
    case 11:
      return new RequestError('unanswered', `Unit ${unitId} isn’t answering the gateway ${suffix}`);
    default:
      return new RequestError('refused', `Unit ${unitId} reported a fault at ${address} ${suffix}`);
  }
}
