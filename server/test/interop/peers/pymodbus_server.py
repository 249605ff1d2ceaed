"""A pymodbus TCP server on the loopback port given as argv[1], with 200 entries in each area.

Each line of standard input is {"area", "offset", "format", "value"?}. It stores "value" if given, and is
answered with the current value. "format" is a struct format such as ">f", or "bit". Exits at end of input.
"""

import asyncio
import json
import struct
import sys

from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.server.async_io import ModbusTcpServer

AREA_SIZE = 200
blocks = {
    area: ModbusSequentialDataBlock(0, [0] * AREA_SIZE) for area in ("coil", "discrete", "input", "holding")
}


def run_command(command):
    block, offset, value_format = blocks[command["area"]], command["offset"], command["format"]
    if value_format == "bit":
        if "value" in command:
            block.setValues(offset, [command["value"]])
        return bool(block.getValues(offset, 1)[0])

    word_count = struct.calcsize(value_format) // 2
    words_format = f">{word_count}H"
    if "value" in command:
        block.setValues(offset, list(struct.unpack(words_format, struct.pack(value_format, command["value"]))))
    return struct.unpack(value_format, struct.pack(words_format, *block.getValues(offset, word_count)))[0]


async def serve(port):
    unit = ModbusSlaveContext(
        co=blocks["coil"], di=blocks["discrete"], ir=blocks["input"], hr=blocks["holding"], zero_mode=True
    )
    server = ModbusTcpServer(ModbusServerContext(unit, single=True), address=("127.0.0.1", port))
    serving = asyncio.create_task(server.serve_forever())
    while line := await asyncio.to_thread(sys.stdin.readline):
        print(json.dumps(run_command(json.loads(line))), flush=True)
    serving.cancel()


asyncio.run(serve(int(sys.argv[1])))
