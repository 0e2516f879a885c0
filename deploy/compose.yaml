name: twosay

x-server: &server
  build: ../server
  environment: &environment
    TWOSAY_DATABASE_URL: postgresql://twosay@database/twosay
    # Apart from the URL, so that the password needs no percent-encoding.
    PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
  init: true
  cap_drop: [ALL]
  security_opt: ["no-new-privileges:true"]
  logging: &logging # Unlike the default driver, this one rotates its files.
    driver: local

services:
  database:
    image: postgres:15-bookworm
    # The default verbosity logs the contents of a row that violates a constraint.
    command: [postgres, -c, log_error_verbosity=terse]
    restart: unless-stopped
    environment:
      POSTGRES_USER: twosay
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start answers on the Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=twosay]
      interval: 5s
      retries: 24
    logging: *logging

  migrate:
    <<: *server
    command: [sh, -c, twosay migrate && twosay import-content]
    depends_on:
      database:
        condition: service_healthy

  api:
    <<: *server
    restart: unless-stopped
    env_file: .env
    environment:
      <<: *environment
      # The host's proxy connects from Docker's gateway, which has an address in these ranges.
      TWOSAY_TRUSTED_PROXIES: ${TWOSAY_TRUSTED_PROXIES:-10.0.0.0/8,172.16.0.0/12,192.168.0.0/16}
    ports:
      - 127.0.0.1:8000:8000
    volumes:
      - photos:/var/lib/twosay/photos
    # Longer than the 20 s that the server gives running requests.
    stop_grace_period: 30s
    depends_on:
      migrate:
        condition: service_completed_successfully

volumes:
  database:
  photos:
