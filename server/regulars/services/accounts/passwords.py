import bcrypt

from regulars.context import get_settings
from regulars.models import User
from regulars.services.thread_pool import run_in_thread


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return run_in_thread(bcrypt.hashpw, password.encode(), salt).decode()


def is_password_correct(user: User, password: str) -> bool:
    return user.password_hash is not None and run_in_thread(
        bcrypt.checkpw, password.encode(), user.password_hash.encode()
    )
