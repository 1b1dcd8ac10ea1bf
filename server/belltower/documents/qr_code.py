"""Drawing of QR codes."""

import zlib

import zxingcpp
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

# Some viewers smooth an enlarged image, which would blur one-pixel modules.
PIXELS_PER_MODULE = 8


def draw_qr_code(canvas: Canvas, payload: str, left: float, bottom: float, size: float) -> None:
    """Draw a black-on-white code. `size` is in points and includes the 4-module quiet zone."""
    barcode = zxingcpp.create_barcode(payload, zxingcpp.BarcodeFormat.QRCode, ec_level="M")
    modules = Image.fromarray(barcode.to_image(add_quiet_zones=True))
    side = modules.width * PIXELS_PER_MODULE
    bitmap = modules.convert("1").resize((side, side), Image.Resampling.NEAREST)
    # A 1-bit inline image is a tenth of the size of the equivalent vector path.
    canvas.addLiteral(
        f"q {size:.2f} 0 0 {size:.2f} {left:.2f} {bottom:.2f} cm\n"
        f"BI /W {side} /H {side} /BPC 1 /CS /G /F [/AHx /Fl] ID\n"
        f"{zlib.compress(bitmap.tobytes()).hex()}>\nEI Q"
    )
