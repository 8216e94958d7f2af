"""The Chat Completions protocol: one request with strict JSON-schema output."""

import asyncio
import json
from dataclasses import dataclass
from typing import TypeVar

import httpx
import stamina
from pydantic import BaseModel, Field, SecretStr, ValidationError

from namiar.ai.client import AiError, AiUnavailableError

REQUEST_TIMEOUT_SECONDS = 60
REQUEST_ATTEMPT_COUNT = 3
RETRY_AFTER_MAX_SECONDS = 30
# These codes of a 400 reply concern one prompt. Treated as an outage, that prompt would block its
# account's matching on every retry.
PROMPT_ERROR_CODES = ("context_length_exceeded", "content_filter", "invalid_prompt")

OutputT = TypeVar("OutputT", bound=BaseModel)


class InvalidOutputError(AiError):
    """The model refused the prompt, or its output is truncated or violates the schema."""


@dataclass(frozen=True, kw_only=True)
class Prompt:
    """`instructions` is the system message; `data` is sent as JSON in the user message."""

    instructions: str
    data: dict[str, object]
    max_completion_tokens: int


class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsEndpoint:
    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        base_url: str,
        model: str,
        api_key: SecretStr | None,
        max_concurrent_requests: int,
    ) -> None:
        self._http_client = http_client
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._semaphore = asyncio.Semaphore(max_concurrent_requests)

    async def request_output(self, prompt: Prompt, output_type: type[OutputT]) -> OutputT:
        """Return the validated output, or raise `InvalidOutputError` or `AiUnavailableError`."""
        try:
            response = await self._post_body(self._build_body(prompt, output_type))
        except httpx.HTTPStatusError as error:
            raise _convert_error_response(error.response) from error
        except httpx.HTTPError as error:
            raise AiUnavailableError(f"AI_BASE_URL failed with {type(error).__name__}") from error
        return _parse_output(response, output_type)

    def _build_body(self, prompt: Prompt, output_type: type[BaseModel]) -> dict[str, object]:
        return {
            "model": self._model,
            "messages": [
                {"role": "system", "content": prompt.instructions},
                {"role": "user", "content": json.dumps(prompt.data, ensure_ascii=False)},
            ],
            "max_completion_tokens": prompt.max_completion_tokens,
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": output_type.__name__,
                    "strict": True,
                    "schema": output_type.model_json_schema(),
                },
            },
        }

    async def _post_body(self, body: dict[str, object]) -> httpx.Response:
        # The semaphore is held during a backoff, so that a 429 also delays the queued requests.
        # Unlike stamina's decorator, `retry_context` does not log the arguments with the prompt.
        async with self._semaphore:
            async for attempt in stamina.retry_context(_get_backoff, REQUEST_ATTEMPT_COUNT):
                with attempt:
                    response = await self._http_client.post(
                        self._url, json=body, headers=self._headers, timeout=REQUEST_TIMEOUT_SECONDS
                    )
                    response.raise_for_status()
        return response


def _get_backoff(error: Exception) -> bool | float:
    """Return the seconds of `Retry-After`, `True` for exponential backoff, or `False` to stop."""
    if not isinstance(error, httpx.HTTPStatusError):
        return isinstance(error, httpx.TransportError)
    response = error.response
    if response.status_code != httpx.codes.TOO_MANY_REQUESTS and not response.is_server_error:
        return False
    try:
        delay_seconds = float(response.headers.get("Retry-After", ""))
    except ValueError:
        return True
    return delay_seconds if delay_seconds <= RETRY_AFTER_MAX_SECONDS else False


def _convert_error_response(response: httpx.Response) -> AiError:
    # The body stays out of the message, since it can repeat the prompt or part of the API key.
    if response.status_code == httpx.codes.BAD_REQUEST:
        for code in PROMPT_ERROR_CODES:
            if f'"{code}"' in response.text:
                return InvalidOutputError(f"AI_BASE_URL rejected the prompt with code {code}")
    return AiUnavailableError(f"AI_BASE_URL replied with status {response.status_code}")


def _parse_output(response: httpx.Response, output_type: type[OutputT]) -> OutputT:
    try:
        choice = _Completion.model_validate_json(response.content).choices[0]
    except ValidationError as error:
        raise AiUnavailableError("The reply of AI_BASE_URL is not a chat completion") from error
    if choice.message.refusal:
        raise InvalidOutputError("The model refused the prompt")
    if choice.finish_reason in ("length", "content_filter"):
        raise InvalidOutputError(f"The output ended with finish_reason {choice.finish_reason}")
    try:
        return output_type.model_validate_json(choice.message.content or "")
    except ValidationError as error:
        raise InvalidOutputError(f"The output is not a valid {output_type.__name__}") from error
