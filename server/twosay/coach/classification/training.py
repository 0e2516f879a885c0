"""A program that trains the classifier and writes its pickle to standard output."""

import pickle
import sys

from twosay.coach.classification.message_classifier import MessageClassifier

if __name__ == "__main__":
    pickle.dump(MessageClassifier(), sys.stdout.buffer)
