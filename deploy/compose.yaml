# One machine with everything but the SMS gateway. Copy .env.example to .env first.
name: karwan

x-service: &service
  restart: unless-stopped
  # Unlike Docker's default driver, this one rotates its files.
  logging:
    driver: local

x-application: &application
  build: ../backend
  env_file: .env
  environment:
    DATABASE_URL: postgres://karwan:${POSTGRES_PASSWORD}@database/karwan
    REDIS_URL: redis://redis:6379/0

x-process: &process
  <<: [*service, *application]
  stop_grace_period: 30s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  proxy:
    <<: *service
    image: caddy:2-alpine
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    <<: *process
    scale: 1
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/ready')
      interval: 10s
      timeout: 15s

  worker:
    <<: *process
    command: celery --app config worker --loglevel INFO --concurrency 2

  # Run exactly one: a second beat queues every scheduled job twice.
  beat:
    <<: *process
    command: celery --app config beat --loglevel INFO --schedule /tmp/celerybeat-schedule

  migrate:
    <<: *application
    command: python manage.py migrate
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:16-alpine
    # By default an error is logged with its statement and key values, which can hold a phone number.
    command: postgres -c log_min_error_statement=panic -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: karwan
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'karwan']
      interval: 5s
      retries: 10

  # Queued jobs hold sign-in codes and nothing in Redis needs to survive, so it never writes to disk.
  redis:
    <<: *service
    image: redis:7-alpine
    command: ['redis-server', '--save', '']

volumes:
  certificates:
  database:
