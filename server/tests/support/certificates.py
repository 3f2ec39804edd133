import ssl
import subprocess


def create_certificate(directory, address="127.0.0.1"):
    """Write a self-signed certificate.pem and its key.pem, and return the certificate's path."""
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test "
        f"-addext subjectAltName=IP:{address} -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


def create_server_context(certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context
