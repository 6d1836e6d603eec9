import { once } from 'node:events';
import {
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';

/** Forwards a loopback port to `target`. To a client, stop and start look like a restart of the target. */
export class TcpProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(client => this.forward(client));

  constructor(
    readonly port: number,
    private readonly target: NetConnectOpts,
  ) {}

  async start(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
  }

  stop(): void {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  private forward(client: Socket): void {
    const upstream = connect(this.target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      this.sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => this.sockets.delete(source));
    }
  }
}
