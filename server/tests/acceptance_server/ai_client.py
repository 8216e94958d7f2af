from namiar.ai.client import AiUnavailableError
from namiar.ai.lexical import LexicalAiClient


class SwitchableAiClient(LexicalAiClient):
    """The production engine, whose explanations fail while `is_available` is false."""

    is_available = True

    async def explain_tender(self, *, tender, language):
        if not self.is_available:
            raise AiUnavailableError("is_available=False")
        return await super().explain_tender(tender=tender, language=language)
