import subprocess
import sys

DOCUMENT_LIBRARIES = {"PIL", "bidi", "openpyxl", "reportlab", "uharfbuzz", "zxingcpp"}
LIST_MODULES = "import sys; from belltower.app import build_api; build_api(); print(*sys.modules)"


def test_startup_loads_no_document_library():
    output = subprocess.check_output([sys.executable, "-c", LIST_MODULES], text=True)

    assert DOCUMENT_LIBRARIES & set(output.split()) == set()
