import { reservePort } from '../../../dev/reservePort.js';
import type { ModbusArea } from '../../../src/drivers/modbus/modbusAddress.js';
import type { TagValue } from '../../../src/telemetry/readingSchemas.js';
import { getInteropPath, PeerProcess, SYSTEM_PYTHON } from './PeerProcess.js';

interface PymodbusLocation {
  area: ModbusArea;
  offset: number;
  /** A format of Python's struct module, such as `>f` for a float32 in ABCD order, or `bit`. */
  format: string;
}

/** pymodbus with offsets 0 to 199 in each area, all 0. The caller stops it. */
export async function startPymodbus() {
  const port = await reservePort();
  const peer = await PeerProcess.start(
    SYSTEM_PYTHON,
    [getInteropPath('peers/pymodbus_server.py'), String(port)],
    port,
  );
  return {
    port,
    address: `127.0.0.1:${port}`,
    getValue: (location: PymodbusLocation) => peer.sendCommand<TagValue>(location),
    setValue: async (location: PymodbusLocation, value: TagValue) =>
      void (await peer.sendCommand({ ...location, value })),
    stop: () => peer.stop(),
  };
}
