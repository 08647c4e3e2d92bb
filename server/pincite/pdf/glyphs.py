"""Reads characters, their boxes and their fonts through PDFium's C API."""

import ctypes
import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import pypdfium2
from numpy.typing import NDArray
from pypdfium2 import raw

FloatArray = NDArray[np.float64]
MAX_FONT_NAME_BYTES = 256
# A dense journal page has 10,000.
MAX_PAGE_CHARACTER_COUNT = 100_000


class TextStyle(NamedTuple):
    font_size: float
    # Counterclockwise, in the page's own coordinates.
    angle_degrees: float


class GlyphReader:
    """A call into PDFium costs about a microsecond, so callers sample instead of reading all."""

    def __init__(self, text_page: pypdfium2.PdfTextPage) -> None:
        self._text_page = text_page
        self._matrix = raw.FS_MATRIX()
        self._font_name = ctypes.create_string_buffer(MAX_FONT_NAME_BYTES)

    def read_text(self) -> str:
        """Returns one code unit per character index, so surrogates stay unpaired."""
        handle = self._text_page.raw
        count = min(self._text_page.count_chars(), MAX_PAGE_CHARACTER_COUNT)
        buffer = (ctypes.c_ushort * (count + 1))()
        if raw.FPDFText_GetText(handle, 0, count, buffer) == count + 1:
            code_points = np.frombuffer(bytes(buffer), np.uint16, count).astype(np.uint32)
        else:
            # The bulk call skips control characters, which shifts the indexes.
            values = [raw.FPDFText_GetUnicode(handle, index) for index in range(count)]
            code_points = np.array(values, np.uint32)
        return str(code_points.clip(1, 0x10FFFF).view(f"U{count}")[0]) if count else ""

    def read_boxes(self, indexes: Sequence[int]) -> FloatArray:
        """Returns a row of left, bottom, right and top per index, in the page's coordinates."""
        handle, get_box = self._text_page.raw, raw.FPDFText_GetCharBox
        left, bottom, right, top = (ctypes.c_double() for _ in range(4))
        pointers = [ctypes.byref(value) for value in (left, right, bottom, top)]
        values: list[float] = []
        for index in indexes:
            get_box(handle, index, *pointers)
            values += left.value, bottom.value, right.value, top.value
        return np.array(values).reshape(-1, 4)

    def read_style(self, index: int) -> TextStyle:
        matrix = self._matrix
        raw.FPDFText_GetMatrix(self._text_page.raw, index, matrix)
        size = raw.FPDFText_GetFontSize(self._text_page.raw, index)
        horizontal_scale = math.hypot(matrix.a, matrix.b) or 1.0
        vertical_scale = abs(matrix.a * matrix.d - matrix.b * matrix.c) / horizontal_scale
        angle = math.atan2(matrix.b * size, matrix.a * size)
        return TextStyle(abs(size) * vertical_scale, math.degrees(angle))

    def is_invisible(self, index: int) -> bool:
        text_object = raw.FPDFText_GetTextObject(self._text_page.raw, index)
        render_mode = raw.FPDFTextObj_GetTextRenderMode(text_object)
        return bool(render_mode == raw.FPDF_TEXTRENDERMODE_INVISIBLE)

    def read_font_name(self, index: int) -> str:
        """Returns the name without its subset prefix; empty for a font that has none."""
        buffer = self._font_name
        buffer.value = b""
        raw.FPDFText_GetFontInfo(self._text_page.raw, index, buffer, MAX_FONT_NAME_BYTES, None)
        return buffer.value.decode("latin-1").rpartition("+")[2]
