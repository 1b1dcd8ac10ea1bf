"""Splitting of a line into runs that each have one font, script and direction."""

import unicodedata
from dataclasses import dataclass
from itertools import groupby

from bidi import algorithm

from belltower.documents.fonts import JOINERS, SANS, find_covering_font


@dataclass(frozen=True)
class TextRun:
    """`text` is in logical order."""

    text: str
    font_name: str
    is_right_to_left: bool


def split_clusters(text: str) -> list[str]:
    """Split `text` into base characters, each with its combining marks and joiners."""
    clusters: list[str] = []
    for character in text:
        is_attached = character in JOINERS or unicodedata.category(character).startswith("M")
        if is_attached and clusters and find_covering_font(clusters[-1] + character):
            clusters[-1] += character
        elif character not in JOINERS:
            clusters.append(character)
    return clusters


def get_base_level(paragraph: str) -> int:
    """Return 1 if the first strong character of `paragraph` is right-to-left, otherwise 0."""
    return int(algorithm.get_base_level(paragraph))


def _reorder_clusters(clusters: list[str], base_level: int) -> list[tuple[str, bool]]:
    # `get_display` discards the embedding levels and the joiners, and shaping needs both.
    storage = algorithm.get_empty_storage()
    storage.update(base_level=base_level, base_dir="LR"[base_level])
    algorithm.get_embedding_levels("".join(cluster[0] for cluster in clusters), storage)
    for entry, cluster in zip(storage["chars"], clusters, strict=True):
        entry["cluster"] = cluster
        # A character newer than Python's Unicode tables has no bidirectional class.
        entry["type"] = entry["type"] or "L"
    algorithm.explicit_embed_and_overrides(storage, debug=False)
    algorithm.resolve_weak_types(storage, debug=False)
    algorithm.resolve_neutral_types(storage, debug=False)
    algorithm.resolve_implicit_levels(storage, debug=False)
    algorithm.reorder_resolved_levels(storage, debug=False)
    return [(entry["cluster"], entry["level"] % 2 == 1) for entry in storage["chars"]]


def split_runs(line: str, preferred_font: str, base_level: int) -> list[TextRun]:
    """Return the runs of a printable `line`, from left to right."""

    def get_run_key(item: tuple[str, bool]) -> tuple[str, bool, bool]:
        cluster, is_right_to_left = item
        # Devanagari shares a font with Latin but needs its own shaper.
        is_devanagari = "\u0900" <= cluster[0] <= "\u097f"
        return find_covering_font(cluster, preferred_font) or SANS, is_right_to_left, is_devanagari

    runs = []
    visual_order = _reorder_clusters(split_clusters(line), base_level)
    for (font_name, is_right_to_left, _), items in groupby(visual_order, get_run_key):
        clusters = [cluster for cluster, _ in items]
        text = "".join(reversed(clusters) if is_right_to_left else clusters)
        runs.append(TextRun(text, font_name, is_right_to_left))
    return runs
