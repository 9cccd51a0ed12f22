"""The drawings on the fictional covers. Each leaves the bottom third free for the title."""

import math
from collections.abc import Callable

from PIL import ImageColor
from PIL.ImageDraw import ImageDraw

from dev.fictional_catalog import CoverStyle

CANVAS_SIZE = 1200


def mix_colors(start: str, end: str, ratio: float) -> tuple[int, ...]:
    channels = zip(ImageColor.getrgb(start), ImageColor.getrgb(end), strict=True)
    return tuple(round(first + (second - first) * ratio) for first, second in channels)


def get_gradient_color(style: CoverStyle, ratio: float) -> tuple[int, ...]:
    """Interpolate from the background at ratio 0, through the accent, to the highlight at 1."""
    if ratio < 0.5:
        return mix_colors(style.background, style.accent, ratio * 2)
    return mix_colors(style.accent, style.highlight, ratio * 2 - 1)


def draw_rings(draw: ImageDraw, style: CoverStyle) -> None:
    for radius, ratio in [(600, 0.17), (480, 0.36), (360, 0.58), (240, 0.78), (120, 1)]:
        draw.circle((820, 380), radius, get_gradient_color(style, ratio))


def draw_waveform(draw: ImageDraw, style: CoverStyle) -> None:
    for index, height in enumerate([90, 180, 290, 140, 240, 320, 200, 110, 230, 150]):
        left = 130 + index * 98
        draw.rounded_rectangle((left, 420 - height, left + 54, 420 + height), 27, style.accent)


def draw_moon(draw: ImageDraw, style: CoverStyle) -> None:
    draw.circle((720, 410), 320, style.accent)
    draw.circle((860, 310), 280, style.background)


def draw_waves(draw: ImageDraw, style: CoverStyle) -> None:
    draw.rectangle((0, 0, CANVAS_SIZE, CANVAS_SIZE), style.highlight)
    for index, ratio in enumerate([0.72, 0.5, 0.26, 0]):
        crest = [
            (x, 210 + index * 145 + 42 * math.sin(x / 82 + index * 0.5))
            for x in range(0, CANVAS_SIZE + 1, 4)
        ]
        corners = [(CANVAS_SIZE, CANVAS_SIZE), (0, CANVAS_SIZE)]
        draw.polygon([*crest, *corners], get_gradient_color(style, ratio))


def draw_bars(draw: ImageDraw, style: CoverStyle) -> None:
    for index in range(4):
        left = 370 + index * 190
        draw.rounded_rectangle((left, 520 - index * 135, left + 145, 690), 16, style.accent)


def draw_arches(draw: ImageDraw, style: CoverStyle) -> None:
    for radius, ratio in [(380, 0.22), (290, 0.5), (200, 0.75), (110, 1)]:
        color = get_gradient_color(style, ratio)
        draw.pieslice((720 - radius, 480 - radius, 720 + radius, 480 + radius), 180, 360, color)
        draw.rectangle((720 - radius, 480, 720 + radius, 700), color)


def draw_shapes(draw: ImageDraw, style: CoverStyle) -> None:
    draw.circle((290, 400), 190, style.accent)
    for x, y in [(240, 350), (340, 350), (240, 450), (340, 450)]:
        draw.circle((x, y), 28, style.background)
    draw.polygon([(550, 590), (550, 250), (615, 100), (680, 250), (680, 590)], style.text)
    draw.polygon([(770, 590), (770, 130), (1110, 590)], style.highlight)
    draw.polygon([(845, 515), (845, 360), (960, 515)], style.background)


def draw_stripes(draw: ImageDraw, style: CoverStyle) -> None:
    boundary = [(-60, 330), (220, 150), (470, 300), (760, 60), (980, 190), (1260, 20)]
    for index, ratio in enumerate([0.2, 0.5, 1, 0.5, 0.2]):
        points = [(x, y + (index - 2) * 125) for x, y in boundary]
        draw.line(points, get_gradient_color(style, ratio), 62, "curve")


def draw_orbits(draw: ImageDraw, style: CoverStyle) -> None:
    for radius in [270, 390, 510]:
        draw.circle((830, 220), radius, outline=style.highlight, width=10)
    draw.circle((830, 220), 170, style.accent)
    draw.circle((497, 412), 58, style.highlight)
    draw.circle((1000, 696), 38, style.accent)


def draw_redactions(draw: ImageDraw, style: CoverStyle) -> None:
    for index, (gap, end) in enumerate([(620, 1100), (330, 960), (760, 1100), (450, 820)]):
        top = 120 + index * 145
        draw.rectangle((100, top, gap, top + 95), style.accent)
        color = style.highlight if index == 1 else style.accent
        draw.rectangle((gap + 45, top, end, top + 95), color)


def draw_record(draw: ImageDraw, style: CoverStyle) -> None:
    draw.circle((820, 330), 440, style.accent)
    for radius in [230, 300, 370]:
        draw.circle((820, 330), radius, outline=get_gradient_color(style, 0.33), width=8)
    draw.circle((820, 330), 150, style.highlight)
    draw.circle((820, 330), 24, style.accent)


def draw_mountains(draw: ImageDraw, style: CoverStyle) -> None:
    draw.rectangle((0, 0, CANVAS_SIZE, 750), style.highlight)
    draw.circle((930, 210), 105, style.text)
    far_ridge = [(0, 480), (380, 140), (700, 470), (880, 360), (1200, 580)]
    near_ridge = [(0, 700), (210, 560), (380, 660), (690, 470), (1010, 700), (1200, 620)]
    draw.polygon([*far_ridge, (1200, 760), (0, 760)], style.accent)
    draw.polygon([*near_ridge, (1200, 760), (0, 760)], style.background)


def draw_dots(draw: ImageDraw, style: CoverStyle) -> None:
    for row in range(4):
        for column in range(6):
            color = style.highlight if (row, column) == (2, 4) else style.accent
            draw.circle((160 + column * 176, 160 + row * 156), 56, color)


def draw_books(draw: ImageDraw, style: CoverStyle) -> None:
    colors = [style.highlight, style.accent, style.text, style.highlight]
    for index, top in enumerate([200, 110, 250, 160]):
        left = 250 + index * 145
        draw.rounded_rectangle((left, top, left + 125, 690), 12, colors[index])
        draw.rectangle((left, top + 60, left + 125, top + 82), style.background)
    draw.polygon([(825, 240), (940, 200), (1100, 650), (985, 690)], style.accent)


def draw_track(draw: ImageDraw, style: CoverStyle) -> None:
    for index, radius in enumerate([320, 240, 160, 80]):
        bounds = (620 - radius, 400 - radius, 1700, 400 + radius)
        color = style.accent if index % 2 else style.highlight
        draw.rounded_rectangle(bounds, radius, outline=color, width=44)


def draw_mushrooms(draw: ImageDraw, style: CoverStyle) -> None:
    for x, radius, color in [(330, 170, style.highlight), (800, 310, style.accent)]:
        base = 700 - radius
        draw.rounded_rectangle((x - radius / 5, base - 60, x + radius / 5, 700), 34, color)
        draw.pieslice((x - radius, base - radius, x + radius, base + radius), 180, 360, color)
        for offset_x, offset_y in [(-0.5, 0.3), (0, 0.65), (0.45, 0.35)]:
            center = (x + offset_x * radius, base - offset_y * radius)
            draw.circle(center, radius / 8, style.background)


def draw_skyline(draw: ImageDraw, style: CoverStyle) -> None:
    for index, top in enumerate([400, 200, 100, 300]):
        left = 100 + index * 256
        draw.rectangle((left, top, left + 230, 700), style.accent)
        for y in range(top + 45, 620, 100):
            for x in [left + 45, left + 135]:
                draw.rectangle((x, y, x + 50, y + 55), style.highlight)


def draw_bubbles(draw: ImageDraw, style: CoverStyle) -> None:
    draw.rounded_rectangle((100, 100, 700, 460), 130, style.accent)
    draw.polygon([(230, 440), (200, 590), (400, 440)], style.accent)
    draw.rounded_rectangle((540, 270, 1100, 620), 130, style.highlight)
    draw.polygon([(820, 600), (1010, 740), (980, 600)], style.highlight)
    for x in [690, 820, 950]:
        draw.circle((x, 445), 40, style.background)


def draw_quotes(draw: ImageDraw, style: CoverStyle) -> None:
    for x, color in [(470, style.accent), (900, style.highlight)]:
        draw.polygon([(x + 166, 382), (x, 680), (x - 130, 680), (x - 20, 400)], color)
        draw.circle((x, 290), 190, color)


def draw_sunrise(draw: ImageDraw, style: CoverStyle) -> None:
    for angle in range(184, 360, 23):
        draw.pieslice((90, 150, 1110, 1170), angle, angle + 11, style.highlight)
    draw.circle((600, 660), 310, style.background)
    draw.pieslice((340, 400, 860, 920), 180, 360, style.accent)


MOTIFS: dict[str, Callable[[ImageDraw, CoverStyle], None]] = {
    "arches": draw_arches,
    "bars": draw_bars,
    "books": draw_books,
    "bubbles": draw_bubbles,
    "dots": draw_dots,
    "moon": draw_moon,
    "mountains": draw_mountains,
    "mushrooms": draw_mushrooms,
    "orbits": draw_orbits,
    "quotes": draw_quotes,
    "record": draw_record,
    "redactions": draw_redactions,
    "rings": draw_rings,
    "shapes": draw_shapes,
    "skyline": draw_skyline,
    "stripes": draw_stripes,
    "sunrise": draw_sunrise,
    "track": draw_track,
    "waveform": draw_waveform,
    "waves": draw_waves,
}
