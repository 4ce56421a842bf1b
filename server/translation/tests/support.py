from rest_framework.test import APIClient

URDU_TEXT = "میں کل صبح دس بجے پہنچ جاؤں گا۔ آپ فکر نہ کریں۔"


def post_translation(**fields):
    return APIClient().post("/translate", {"text": URDU_TEXT, "from": "ur", "to": "en", **fields})
