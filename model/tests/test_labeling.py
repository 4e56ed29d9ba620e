import numpy as np

from corpus.alignment import label_by_ear, label_lines, label_timed_words, place
from corpus.lyrics import read_lines, spell
from corpus.phones import FAINT, PHONES, UNKNOWN, read_phones


def phones(names):
    return [PHONES.index(name) for name in names.split()]


def heard(names, frames_each=20):
    """The log chances from a model that is sure of each phone in turn."""
    return np.where(np.eye(len(PHONES))[np.repeat(phones(names), frames_each)], 0.0, -10)


def label_song(lyrics, sung):
    log_chances = heard(sung)
    singing = np.where(log_chances[:, PHONES.index("sil")] == 0, -4.0, 4)
    return label_lines([[phones(line)] for line in lyrics], log_chances, singing)


def test_each_phone_is_placed_where_it_is_heard():
    labels, _ = place(phones("m uw n"), heard("m uw uw n"))
    assert labels[::20].tolist() == phones("m uw uw n")


def test_a_pause_that_the_singer_skips_takes_no_time():
    labels, _ = place(phones("ow sil n ow"), heard("ow n ow"))
    assert PHONES.index("sil") not in labels


def test_a_word_too_brief_for_its_phones_is_left_unknown():
    labels, _ = place(phones("m uw n"), heard("uw", frames_each=5))
    assert set(labels) == {UNKNOWN}


def test_a_consonant_held_too_long_is_left_unknown():
    labels, _ = place(phones("t uw"), heard("t t uw"))
    assert set(labels[:40]) == {UNKNOWN}


def test_a_timed_line_starts_at_its_first_word_only():
    ranges = np.array([[0, 100], [100, 200], [200, 300]])
    ends_line = np.array([False, True, True])
    _, starts = label_timed_words([phones("ow")] * 3, ranges, ends_line, heard("ow", 300))
    assert starts[::100].tolist() == [1, 0, 1]


def test_an_untimed_line_starts_where_its_first_phone_is_heard():
    _, starts = label_song(["m uw n", "b ae t"], sung="sil sil m uw uw n b ae ae t sil")
    assert starts[::40].tolist() == [0, 1, 0, 1, 0, 0]


def test_singing_that_the_lyrics_lack_is_not_taught_as_silence():
    labels, _ = label_song(["m uw n"], sung="sil m uw n " + "sil " * 20 + "l " * 10)
    assert set(labels[-100:]) == {FAINT}


def test_singing_that_the_lyrics_lack_is_not_taught_as_having_no_lines():
    _, starts = label_song(["m uw n"], sung="sil m uw n " + "sil " * 20 + "l " * 10)
    assert set(starts[-100:]) == {UNKNOWN}


def test_a_song_without_lyrics_gets_the_phones_that_are_heard_in_it():
    labels = label_by_ear(heard("m uw n"), singing=np.full(60, 4.0))
    assert labels[::20].tolist() == phones("m uw n")


def test_a_doubtful_voice_in_a_song_without_lyrics_teaches_nothing():
    assert set(label_by_ear(heard("uw"), singing=np.zeros(20))) == {FAINT}


def test_lyrics_are_read_as_lines_of_bare_words():
    assert read_lines("Don't go,\n\nStay\n") == [["don't", "go"], ["stay"]]


def test_an_english_word_is_spelled_in_arpabet():
    assert spell("moon", "en-us") == phones("m uw n")


def test_a_spanish_word_is_spelled_with_pure_vowels():
    assert spell("luna", "es") == phones("l u n a")


def test_time_that_no_row_of_a_label_file_covers_is_unknown(tmp_path):
    path = tmp_path / "take.tsv"
    path.write_text("0\t0.01\tpau\trest\n0.02\t0.03\taa\tah\n")
    assert read_phones(path, 3).tolist() == [*phones("sil"), UNKNOWN, *phones("aa")]
