// snap7's server on the loopback port given as the first argument, with 1,000 bytes in each of DB1, I, Q and M.
// Each line of standard input is {area, offset, length, hex?}. It stores `hex` if given, and the response is
// the current bytes in hexadecimal. Exits at end of input.
import { Buffer } from 'node:buffer';
import process from 'node:process';
import { createInterface } from 'node:readline';
import snap7 from 'node-snap7';

const AREA_BYTE_COUNT = 1000;

const server = new snap7.S7Server();
const areas = {
  DB1: [server.srvAreaDB, 1],
  I: [server.srvAreaPE],
  Q: [server.srvAreaPA],
  M: [server.srvAreaMK],
};
for (const area of Object.values(areas)) server.RegisterArea(...area, Buffer.alloc(AREA_BYTE_COUNT));
server.SetParam(server.LocalPort, Number(process.argv[2]));
if (!server.StartTo('127.0.0.1')) throw new Error(server.ErrorText(server.LastError()));

for await (const line of createInterface({ input: process.stdin })) {
  const { area, offset, length, hex } = JSON.parse(line);
  const bytes = server.GetArea(...areas[area]);
  if (hex) {
    bytes.write(hex, offset, 'hex');
    server.SetArea(...areas[area], bytes);
  }
  process.stdout.write(`${JSON.stringify(bytes.toString('hex', offset, offset + length))}\n`);
}
process.exit();
