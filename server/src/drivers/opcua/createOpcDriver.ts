import { format, stripVTControlCharacters } from 'node:util';
import { setErrorLogger, setWarningLogger } from 'node-opcua-client';
import { DeviceError, type Driver, type DriverContext } from '../driver.js';
import { formatEndpoint } from '../network/hostAndPort.js';
import { type ClientIdentity, loadClientIdentity } from './clientIdentity.js';
import { parseServerAddress } from './opcAddress.js';
import { OpcConnection } from './OpcConnection.js';
import { OpcSession } from './OpcSession.js';

export function createOpcDriver(context: DriverContext): Driver {
  const { logger } = context;
  // By default the library prints coloured text among the JSON log lines.
  const logLibraryMessage = (_source: unknown, ...parts: unknown[]): void =>
    logger.debug({ text: stripVTControlCharacters(format(...parts)) }, 'node-opcua message');
  setWarningLogger(logLibraryMessage);
  setErrorLogger(logLibraryMessage);

  let identity: ClientIdentity | undefined;
  return {
    async connectDevice({ device, endpoint, listener }) {
      const address = parseServerAddress(device.address);
      if (!address || !endpoint) throw new DeviceError('The OPC UA server’s address isn’t valid.');
      identity ??= await loadClientIdentity(context);
      const endpointUrl = `opc.tcp://${formatEndpoint(endpoint)}${address.path}`;
      const session = new OpcSession({ device, endpointUrl, identity, logger });
      await session.openSession((cause) => listener.onConnectionLost(cause));
      return new OpcConnection(context, device, session, listener);
    },
  };
}
