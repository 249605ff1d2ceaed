"""An asyncua server that offers only Basic256Sha256 with SignAndEncrypt, and only to the user plant:secret.

argv is the loopback port, the certificate file and the key file. It registers with no discovery server.
Each line of standard input is {"name", "value"?}. It stores "value" if given, and is answered with the
variable's current {"value", "type"}. Exits at end of input.
"""

import asyncio
import json
import sys

from asyncua import Server, ua
from asyncua.crypto.permission_rules import User, UserRole

VARIABLES = {
    "measure": (6.3, ua.VariantType.Float),
    "setpoint": (30.0, ua.VariantType.Float),
    "switch": (True, ua.VariantType.Boolean),
    "int16": (0, ua.VariantType.Int16),
    "int64": (0, ua.VariantType.Int64),
    "double": (0.0, ua.VariantType.Double),
}


class PasswordUserManager:
    def get_user(self, iserver, username=None, password=None, certificate=None):
        return User(role=UserRole.User) if (username, password) == ("plant", "secret") else None


async def serve(port, certificate_file, key_file):
    server = Server(user_manager=PasswordUserManager())
    await server.init()
    await server.set_application_uri("urn:interop:asyncua")
    server.set_endpoint(f"opc.tcp://127.0.0.1:{port}/plant")
    server.set_security_policy([ua.SecurityPolicyType.Basic256Sha256_SignAndEncrypt])
    server.set_identity_tokens([ua.UserNameIdentityToken])
    await server.load_certificate(certificate_file)
    await server.load_private_key(key_file)

    namespace_index = await server.register_namespace("urn:interop:plant")
    parent = await server.nodes.objects.add_object(ua.NodeId("PLC", namespace_index), "PLC")
    nodes = {}
    for name, (value, variant_type) in VARIABLES.items():
        nodes[name] = await parent.add_variable(ua.NodeId(name, namespace_index), name, value, variant_type)
        await nodes[name].set_writable()

    async with server:
        while line := await asyncio.to_thread(sys.stdin.readline):
            command = json.loads(line)
            node = nodes[command["name"]]
            if "value" in command:
                await node.write_value(command["value"], VARIABLES[command["name"]][1])
            variant = (await node.read_data_value()).Value
            print(json.dumps({"value": variant.Value, "type": variant.VariantType.name}), flush=True)


asyncio.run(serve(*sys.argv[1:]))
