import modbusSerial from 'modbus-serial';
import type { Endpoint } from '../driver.js';
import { connectSocket, type SessionLifetime } from '../polling/sessionSocket.js';
import { splitIntoWords } from '../values/rawBytes.js';
import type { ModbusAddress } from './modbusAddress.js';
import { convertModbusException } from './modbusExceptions.js';
import type { ModbusRange } from './modbusTag.js';

const ModbusClient = modbusSerial.default;

const READ_FUNCTIONS = {
  coil: { functionCode: 1, methodName: 'readCoils' },
  discrete: { functionCode: 2, methodName: 'readDiscreteInputs' },
  holding: { functionCode: 3, methodName: 'readHoldingRegisters' },
  input: { functionCode: 4, methodName: 'readInputRegisters' },
} as const;

interface UnitAddress extends ModbusAddress {
  readonly unitId: number;
}

/** Modbus TCP requests on one socket. The link that owns the session applies the timeouts. */
export class ModbusSession {
  private readonly client = new ModbusClient();

  static async open(endpoint: Endpoint, lifetime: SessionLifetime): Promise<ModbusSession> {
    const session = new ModbusSession();
    await session.client.linkTCP(await connectSocket(endpoint, lifetime), { port: endpoint.port });
    return session;
  }

  async readRange(range: UnitAddress & ModbusRange): Promise<Buffer> {
    const { functionCode, methodName } = READ_FUNCTIONS[range.area];
    const response = await this.sendRequest<{ buffer: Buffer }>(range, functionCode, () =>
      this.client[methodName](range.offset, range.length),
    );
    return response.buffer;
  }

  async writeCoil(target: UnitAddress, value: boolean): Promise<void> {
    await this.sendRequest(target, 5, () => this.client.writeCoil(target.offset, value));
  }

  async writeRegister(target: UnitAddress, word: number): Promise<void> {
    await this.sendRequest(target, 6, () => this.client.writeRegister(target.offset, word));
  }

  async writeRegisters(target: UnitAddress, bytes: Buffer): Promise<void> {
    await this.sendRequest(target, 16, () =>
      this.client.writeRegisters(target.offset, splitIntoWords(bytes)),
    );
  }

  /** The device changes the bit itself. Reading, changing and writing the register would race its program. */
  async writeRegisterBit(target: UnitAddress, bitMask: number, value: boolean): Promise<void> {
    await this.sendRequest(target, 22, () =>
      this.client.maskWriteRegister(target.offset, ~bitMask & 0xffff, value ? bitMask : 0),
    );
  }

  private async sendRequest<Response>(
    { unitId, area, offset }: UnitAddress,
    functionCode: number,
    send: () => Promise<Response>,
  ): Promise<Response> {
    this.client.setID(unitId);
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof Error && 'modbusCode' in error)) throw error;
      throw convertModbusException(Number(error.modbusCode), {
        unitId,
        functionCode,
        address: `${area}:${offset}`,
      });
    }
  }
}
