"""Renders the cover of a fictional podcast."""

import textwrap
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from dev.cover_motifs import CANVAS_SIZE, MOTIFS
from dev.fictional_catalog import PODCASTS

FONT_PATH = (
    Path(__file__).parents[2]
    / "node_modules/@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf"
)
COVER_SIZE = 480
TITLE_MARGIN = 100
MAX_LINE_LENGTH = 12
FONT_SIZES_BY_LINE_COUNT = {1: 144, 2: 160, 3: 134}

PODCASTS_BY_ID = {podcast.id: podcast for podcast in PODCASTS}


def draw_title(draw: ImageDraw.ImageDraw, title: str, color: str) -> None:
    # A width below the title's length puts even a short title on two lines.
    line_length = min(MAX_LINE_LENGTH, len(title) - 1)
    lines = textwrap.wrap(title.upper(), line_length, break_long_words=False)
    font = ImageFont.truetype(FONT_PATH, FONT_SIZES_BY_LINE_COUNT[len(lines)])
    scale = (CANVAS_SIZE - 2 * TITLE_MARGIN) / max(font.getlength(line) for line in lines)
    font = font.font_variant(size=font.size * min(scale, 1))
    for index, line in enumerate(reversed(lines)):
        baseline = CANVAS_SIZE - TITLE_MARGIN - index * font.size * 1.08
        draw.text((TITLE_MARGIN, baseline), line, color, font, anchor="ls")


@cache
def render_cover(podcast_id: int) -> bytes:
    """Return a PNG image, or raise KeyError if `podcast_id` is not a fictional podcast's id."""
    podcast = PODCASTS_BY_ID[podcast_id]
    canvas = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), podcast.cover.background)
    draw = ImageDraw.Draw(canvas)
    MOTIFS[podcast.cover.motif](draw, podcast.cover)
    draw_title(draw, podcast.title, podcast.cover.text)
    output = BytesIO()
    # Pillow does not antialias shapes, so the canvas is larger than the cover and is downsampled.
    canvas.resize((COVER_SIZE, COVER_SIZE), Image.Resampling.LANCZOS).save(output, "PNG")
    return output.getvalue()
