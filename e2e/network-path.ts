import { createSocket } from 'node:dgram';
import { once } from 'node:events';

/** One person's way to a UDP port on loopback, as through a router. */
export async function openPathTo(port: number) {
  const entrance = createSocket('udp4').bind(0, '127.0.0.1');
  await once(entrance, 'listening');
  const flows = new Map();
  let isDown = false;

  function flowFrom(sourcePort: number) {
    if (flows.has(sourcePort)) return flows.get(sourcePort);
    const flow = { socket: createSocket('udp4').bind(0, '127.0.0.1'), isDead: isDown };
    flow.socket.on('message', (packet) => flow.isDead || entrance.send(packet, sourcePort, '127.0.0.1'));
    flows.set(sourcePort, flow);
    return flow;
  }

  entrance.on('message', (packet, source) => {
    const flow = flowFrom(source.port);
    if (!flow.isDead) flow.socket.send(packet, port, '127.0.0.1');
  });

  /** As when a phone leaves Wi-Fi: what was open falls silent for good, and only new flows pass. */
  function changeNetwork() {
    for (const flow of flows.values()) flow.isDead = true;
  }

  return {
    port: entrance.address().port,
    changeNetwork,
    setDown(down: boolean) {
      isDown = down;
      changeNetwork();
    },
    close() {
      for (const socket of [entrance, ...[...flows.values()].map((flow) => flow.socket)]) socket.close();
    },
  };
}
