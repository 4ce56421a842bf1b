import os

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# CTranslate2 releases the GIL, so other threads serve requests while a translation runs.
worker_class = "gthread"
threads = 8
# Longer than a proxy's usual idle timeout of 60 seconds, so the proxy closes connections first.
keepalive = 75
# The default socket is one path in the home directory, which every instance would share.
control_socket_disable = True
