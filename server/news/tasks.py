from procrastinate.contrib.django import app

from news.services import refresh_news


@app.periodic(cron="*/5 * * * *")
@app.task(queueing_lock="fetch_news")
async def fetch_news(timestamp: int) -> None:
    await refresh_news()
