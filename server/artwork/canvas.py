"""Antialiased drawing around an origin, in output pixels, with y pointing down."""

import math
from collections.abc import Iterable
from dataclasses import dataclass, replace
from pathlib import Path

from PIL import ImageDraw, ImageFont

SUPERSAMPLING = 3
FONT_PATH = Path(__file__).parents[2] / "assets" / "fonts" / "Manrope-Bold.ttf"

INK = "#1D2418"
WHITE = "#FFFFFF"
LIME = "#CDEB4B"
YELLOW = "#FFCB3D"
ORANGE = "#F2843B"
RED = "#E8503F"
PINK = "#F7A8B8"
BLUE = "#4C9BE8"
GREEN = "#2F8F4E"

Point = tuple[float, float]


def compute_wave(phase: float) -> float:
    """Return a sine between -1 and 1 with a period of 1."""
    return math.sin(phase * math.tau)


def compute_polar_point(radius: float, degrees: float) -> Point:
    return radius * math.cos(math.radians(degrees)), radius * math.sin(math.radians(degrees))


def compute_arc(x: float, y: float, radius: float, start: int = 0, end: int = 360) -> list[Point]:
    points = (compute_polar_point(radius, degrees) for degrees in range(start, end + 1, 5))
    return [(x + dx, y + dy) for dx, dy in points]


@dataclass(frozen=True)
class Canvas:
    target: ImageDraw.ImageDraw
    origin: Point
    degrees: float = 0
    scale: float = SUPERSAMPLING

    def transform(
        self, x: float = 0, y: float = 0, degrees: float = 0, scale: float = 1
    ) -> "Canvas":
        return replace(
            self,
            origin=self.project_point(x, y),
            degrees=self.degrees + degrees,
            scale=self.scale * scale,
        )

    def project_point(self, x: float, y: float) -> Point:
        cos, sin = compute_polar_point(self.scale, self.degrees)
        return self.origin[0] + x * cos - y * sin, self.origin[1] + x * sin + y * cos

    def draw_polygon(self, points: Iterable[Point], color: str) -> None:
        self.target.polygon([self.project_point(*point) for point in points], color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.target.circle(self.project_point(x, y), radius * self.scale, color)

    def draw_line(self, points: list[Point], width: float, color: str = INK) -> None:
        projected_points = [self.project_point(*point) for point in points]
        self.target.line(projected_points, color, round(width * self.scale))
        for point in points:
            self.draw_circle(*point, width / 2, color)

    def draw_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 8
    ) -> None:
        """Draw a rounded rectangle centered on (x, y)."""
        dx, dy = width / 2 - radius, height / 2 - radius
        corners = [(dx, dy, 0), (-dx, dy, 90), (-dx, -dy, 180), (dx, -dy, 270)]
        arcs = [compute_arc(x + cx, y + cy, radius, start, start + 90) for cx, cy, start in corners]
        self.draw_polygon([point for arc in arcs for point in arc], color)

    def draw_star(
        self, radius: float, color: str, tip_count: int = 5, inner_ratio: float = 0.5
    ) -> None:
        self.draw_polygon(
            [
                compute_polar_point(
                    radius * (inner_ratio if index % 2 else 1), index * 180 / tip_count - 90
                )
                for index in range(tip_count * 2)
            ],
            color,
        )

    def draw_text(self, text: str, size: float, color: str = INK) -> None:
        font = ImageFont.truetype(FONT_PATH, size * self.scale)
        self.target.text(self.origin, text, color, font, anchor="mm")
