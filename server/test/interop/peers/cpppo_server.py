"""cpppo's Logix simulator on the loopback port given as argv[1], with the tags given after it.

Each line of standard input is {"operation"}, in cpppo's syntax: "Level" reads and "Level=(REAL)6.3" writes.
It is run through cpppo's own client, and answered with the first value. Exits at end of input.
"""

import json
import os
import sys
import threading

from cpppo.server.enip import client
from cpppo.server.enip.main import main

port = int(sys.argv[1])


def run_commands():
    for line in sys.stdin:
        operations = client.parse_operations([json.loads(line)["operation"]])
        with client.connector(host="127.0.0.1", port=port, timeout=20) as connection:
            _, (result,) = connection.process(operations=operations, timeout=20)
        print(json.dumps(result[0] if isinstance(result, list) else result), flush=True)
    os._exit(0)


threading.Thread(target=run_commands, daemon=True).start()
main(argv=["--no-config", "--no-udp", "--address", f"127.0.0.1:{port}", *sys.argv[2:]])
