import httpx
import pytest
from pydantic import SecretStr

from namiar.ai.chat_completions.client import ChatCompletionsAiClient


@pytest.fixture
def completions_route(respx_mock):
    return respx_mock.post("https://model.example/v1/chat/completions")


@pytest.fixture
async def ai_client():
    async with httpx.AsyncClient() as http_client:
        yield ChatCompletionsAiClient(
            http_client=http_client,
            base_url="https://model.example/v1/",
            model="model-1",
            api_key=SecretStr("test-key"),
            max_concurrent_requests=2,
        )
