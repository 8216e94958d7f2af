from namiar.bulletin.records import BulletinError, NoticeType

RECORDS_PER_PAGE = 4


class FakeBulletinClient:
    """Serves `contract_records` for any dates, after failing `failure_count` times."""

    def __init__(self, contract_records=()):
        self.contract_records = list(contract_records)
        self.failure_count = 0

    async def fetch_pages(self, *, notice_type, first_date, last_date):
        if self.failure_count:
            self.failure_count -= 1
            raise BulletinError("the bulletin is down")
        if notice_type == NoticeType.CONTRACT:
            for start in range(0, len(self.contract_records), RECORDS_PER_PAGE):
                yield self.contract_records[start : start + RECORDS_PER_PAGE]
