import csv
from io import BytesIO, StringIO

from openpyxl import load_workbook


def download_export(client, site, kind, **query):
    response = client.get(f"/sites/{site.id}/export/{kind}", query_string=query)
    assert response.status_code == 200, response.json
    return response.data


def download_csv_rows(client, site, kind, **query):
    content = download_export(client, site, kind, format="csv", **query)
    return list(csv.reader(StringIO(content.decode("utf-8-sig"))))


def download_sheet(client, site, kind, **query):
    return load_workbook(BytesIO(download_export(client, site, kind, **query))).active
