"""Reads lyrics, and spells their words in phones with eSpeak."""

import re
import subprocess
from functools import cache

from corpus.phones import PHONES, UNKNOWN

# eSpeak's ASCII names. A name that is missing here is looked up by its first letter.
ESPEAK = {
    "aI": "ay", "aU": "aw", "eI": "ey", "oU": "ow", "OI": "oy", "OY": "oy", "3": "er", "A": "aa",
    "0": "aa", "V": "ah", "E": "eh", "I": "ih", "O": "o", "U": "uh", "tS": "ch", "dZ": "jh",
    "S": "sh", "Z": "sh", "C": "sh", "T": "th", "D": "dh", "N": "ng", "B": "b", "Q": "g", "j": "y",
    "J": "y", "h": "hh", "x": "hh", "R": "r", "*": "r", **{name: name for name in "aeiou"},
    **{name: name for name in "bdfgklmnprstvwz"},
}  # fmt: skip
ESPEAK_ENGLISH = ESPEAK | {"a": "ae", "e": "eh", "i": "iy", "o": "ao", "O": "ao", "u": "uw"}


@cache
def spell(word: str, language: str) -> list[int]:
    command = ["espeak-ng", "-q", "-x", "--sep= ", "-v", language]
    spoken = subprocess.run(command, input=word, capture_output=True, text=True, check=True).stdout
    names = [name.strip("',_!|:;-") for name in spoken.split() if "(" not in name]
    table = ESPEAK_ENGLISH if language == "en-us" else ESPEAK
    phones = [table.get(name, table.get(name[0])) for name in names if name]
    return [PHONES.index(phone) if phone else UNKNOWN for phone in phones]


def read_lines(text: str) -> list[list[str]]:
    """The words of each line."""
    lines = (re.findall(r"[\w']+", line) for line in text.lower().splitlines())
    return [words for words in lines if words]
