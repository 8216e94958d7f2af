import asyncio

from namiar.ai.client import ProfileSuggestion, TenderScore
from namiar.explanations.schemas import ExplanationPoint, TenderExplanation


class FakeAiClient:
    """Returns fixed results after `delay_seconds`, or raises `error` when it is set."""

    def __init__(self):
        self.scoring_batch_size = None
        self.error = None
        self.delay_seconds = 0
        self.default_score = 80
        self.scores_by_tender_id = {}
        self.scored_tender_ids = []
        self.explained_tender_ids = []
        self.suggestion = ProfileSuggestion(keywords=["droga"], cpv_codes=["45233120-6"])
        self.explanation = TenderExplanation(
            scope="Przebudowa drogi.",
            prepare=[ExplanationPoint(key="offer_form", text="Formularz oferty")],
            risks=[ExplanationPoint(key="short_deadline", text="Krótki termin")],
        )

    async def score_tenders(self, *, profile, candidates):
        await self._simulate_request()
        tender_ids = [candidate.tender.id for candidate in candidates]
        self.scored_tender_ids += tender_ids
        return [
            TenderScore(
                tender_id, self.scores_by_tender_id.get(tender_id, self.default_score), "Pasuje."
            )
            for tender_id in tender_ids
        ]

    async def suggest_profile(self, *, sentence, tender_index):
        await self._simulate_request()
        return self.suggestion

    async def explain_tender(self, *, tender, language):
        await self._simulate_request()
        self.explained_tender_ids.append(tender.id)
        return self.explanation

    async def _simulate_request(self):
        await asyncio.sleep(self.delay_seconds)
        if self.error:
            raise self.error


class EmptyBulletinClient:
    async def fetch_pages(self, *, notice_type, first_date, last_date):
        yield []
