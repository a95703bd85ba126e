# The portal, PostgreSQL, coturn and a TLS proxy on one machine. See docs/installing.md.
name: portal

services:
  portal:
    build: { context: .., dockerfile: deploy/Dockerfile, target: portal }
    restart: unless-stopped
    # As process 1, Node would ignore a signal that it has no listener for, such as Ctrl-C during a restore.
    init: true
    stop_grace_period: 40s
    depends_on:
      database: { condition: service_healthy }
    env_file: .env
    environment:
      PORTAL_URL: https://${PORTAL_HOST:?Set it in deploy/.env}
      DATABASE_URL: postgres://portal:${POSTGRES_PASSWORD:?Set it in deploy/.env}@database/portal
      PORTAL_TRUST_PROXY: 172.29.80.0/24
      PORTAL_TURN_URLS: turn:${PORTAL_HOST}:3478,turn:${PORTAL_HOST}:3478?transport=tcp
    volumes: [files:/srv/data, key:/srv/key, backups:/srv/backups]
    networks: [front, back]
    # Unlike the default, this driver deletes old logs.
    logging: { driver: local }
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    security_opt: [no-new-privileges:true]

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: portal
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=portal]
      interval: 5s
      retries: 12
    volumes: [database:/var/lib/postgresql/data]
    networks: [back]

  relay:
    build: { context: .., dockerfile: deploy/Dockerfile, target: relay }
    restart: unless-stopped
    # It uses a thousand UDP ports, and must see callers' own addresses.
    network_mode: host
    environment:
      PORTAL_HOST: ${PORTAL_HOST}
      PORTAL_TURN_SECRET: ${PORTAL_TURN_SECRET:?Set it in deploy/.env}

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443"]
    environment:
      PORTAL_HOST: ${PORTAL_HOST}
      PORTAL_UPSTREAM: portal:3000
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]
    networks: [front]

networks:
  front:
    ipam: { config: [subnet: 172.29.80.0/24] }
  back:
    internal: true

volumes:
  files:
  # On its own, so that no copy of the other volumes holds it.
  key:
  backups:
  database:
  certificates:
