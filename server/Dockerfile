FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /opt/twosay
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY twosay twosay
RUN poetry build --format wheel && .venv/bin/pip install --no-cache-dir --no-deps dist/*.whl

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 --user-group --no-create-home twosay \
    && install --directory --owner twosay --group twosay --mode 700 /var/lib/twosay/photos
COPY --from=build /opt/twosay/.venv /opt/twosay/.venv
ENV PATH="/opt/twosay/.venv/bin:$PATH" \
    TWOSAY_HOST=0.0.0.0 \
    TWOSAY_PORT=8000 \
    TWOSAY_PHOTO_DIRECTORY=/var/lib/twosay/photos
USER 10001
EXPOSE 8000
HEALTHCHECK --start-period=30s --timeout=15s \
    CMD python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:$TWOSAY_PORT/health')"
CMD ["twosay", "serve"]
