import io

from openpyxl import Workbook


def build_xlsx(rows, number_formats=None, other_sheets=None, merged_ranges=()):
    """`number_formats` maps cell references of the first sheet, such as "B2", to formats."""
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for reference, number_format in (number_formats or {}).items():
        workbook.active[reference].number_format = number_format
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)
    for title, sheet_rows in (other_sheets or {}).items():
        sheet = workbook.create_sheet(title)
        for row in sheet_rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_import(driver, content, filename="codes.csv"):
    return driver.post("/imports", files={"file": (filename, content)})


def run_import(driver, content, filename="codes.csv"):
    job_id = post_import(driver, content, filename).raise_for_status().json()["id"]
    return driver.get(f"/imports/{job_id}").raise_for_status().json()


def list_statuses(job):
    return [row["matchStatus"] for row in job["rows"]]
