DEFAULT_FEEDS = [
    {"source": source, "category": category, "url": url}
    for source, category, url in [
        ("Express", "national", "https://www.express.pk/pakistan/feed/"),
        ("Express", "international", "https://www.express.pk/world/feed/"),
        ("Express", "sports", "https://www.express.pk/sports/feed/"),
        ("Jang", "national", "https://jang.com.pk/rss/1/1"),
        ("Dawn News", "national", "https://www.dawnnews.tv/feeds/pakistan"),
        ("Dawn News", "international", "https://www.dawnnews.tv/feeds/world"),
        ("Nawaiwaqt", "national", "https://www.nawaiwaqt.com.pk/rss/national"),
        ("Nawaiwaqt", "international", "https://www.nawaiwaqt.com.pk/rss/international"),
        ("ARY News", "sports", "https://urdu.arynews.tv/category/sports/feed/"),
    ]
]
