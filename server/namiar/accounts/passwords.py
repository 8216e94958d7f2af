"""Password rules and bcrypt hashing."""

import asyncio
import os
import unicodedata
from concurrent.futures import ThreadPoolExecutor

import bcrypt

from namiar.errors import DomainError, ErrorCode
from namiar.input_limits import PASSWORD_MAX_BYTES, PASSWORD_MIN_LENGTH

HASHING_THREAD_NICENESS = 7

# One thread per API process: a burst of sign-ins queues here and leaves CPU time to other requests.
# On Linux, `os.nice` lowers the priority of the calling thread only.
_hashing_executor = ThreadPoolExecutor(
    max_workers=1,
    thread_name_prefix="bcrypt",
    initializer=os.nice,
    initargs=(HASHING_THREAD_NICENESS,),
)


def validate_password(password: str) -> None:
    if len(password) < PASSWORD_MIN_LENGTH:
        message = f"password has fewer than {PASSWORD_MIN_LENGTH} characters"
        raise DomainError(ErrorCode.PASSWORD_TOO_SHORT, message)
    if len(_encode_password(password)) > PASSWORD_MAX_BYTES:
        message = f"password exceeds {PASSWORD_MAX_BYTES} bytes in UTF-8"
        raise DomainError(ErrorCode.PASSWORD_TOO_LONG, message)


async def hash_password(password: str, *, rounds: int) -> str:
    password_hash = await asyncio.get_running_loop().run_in_executor(
        _hashing_executor, bcrypt.hashpw, _encode_password(password), bcrypt.gensalt(rounds)
    )
    return password_hash.decode()


async def verify_password(password: str, *, password_hash: str | None, rounds: int) -> bool:
    """With no `password_hash`, compute a dummy one, so that timing reveals no account."""
    encoded_password = _encode_password(password)
    if len(encoded_password) > PASSWORD_MAX_BYTES:
        return False
    if password_hash is None:
        await hash_password(password, rounds=rounds)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _hashing_executor, bcrypt.checkpw, encoded_password, password_hash.encode()
    )


def _encode_password(password: str) -> bytes:
    """Keyboards differ in whether `ą` is one code point or two."""
    return unicodedata.normalize("NFC", password).encode()
