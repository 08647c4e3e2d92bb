= Introduction
The sleeping brain replays recent experience. Targeted memory reactivation (TMR) is a technique that biases this replay by presenting sounds or odours that were linked to the material during learning [1]. In the laboratory, cued memories are recalled better than uncued ones.

Laboratory studies rely on a technician who watches the EEG and plays each cue by hand. Attempts to play cues at home on a timer have failed, probably because the sounds arrived in the wrong sleep stage [2]. We tested whether a wearable device that detects deep sleep can deliver the benefit without supervision.

= Methods
We recruited 74 adults aged 19 to 44 years who knew no Finnish. In the evening, they learned 120 Finnish nouns with a phone app until they could translate 60% of them.

The experiment used a within-subject design. For each participant, half of the words were randomly chosen for cueing, and the other half served as controls. Neither the participants nor the analysts knew which words had been cued.

A dry-electrode EEG headband detected slow-wave sleep and played one word every six seconds. Playback started at 35 decibels and paused whenever the device detected an arousal. Translation was tested on the next morning and after ten days.

= Results
On the next morning, participants translated 72% of the cued words and 64% of the uncued words (d = 0.52; p < 0.001). After ten days, the advantage had narrowed to five percentage points but remained significant.

The benefit depended on undisturbed sleep. In the 15 participants who had more than ten arousals during cueing, cued words were recalled slightly worse than uncued words (Table 1).

#figure(
  table(
    columns: 4,
    [Group], [n], [Cued], [Uncued],
    [All participants], [74], [72%], [64%],
    [Undisturbed sleep], [59], [75%], [64%],
    [Disturbed sleep], [15], [60%], [63%],
  ),
  caption: [Words translated correctly on the next morning.],
)

The headband agreed with expert scoring on 87% of the epochs that it labelled as slow-wave sleep. Cueing helped weakly learned words most, and had no effect on words that had never been translated correctly.

= Discussion
Automated cueing at home produced a benefit close to that reported in laboratories [3]. Reactivation strengthened existing memories but did not teach new words. Because sounds that disturb sleep cancel the effect, devices should adapt their volume to each sleeper.

= Limitations
The main limitation is that cueing lasted only one night, so we do not know whether the benefit accumulates or fades with repeated use. We tested single nouns and not grammar or conversation. Nine further volunteers withdrew because the headband was uncomfortable.

= Conclusion
Targeted memory reactivation with a wearable device improves vocabulary learning at home, provided that the cues do not disturb sleep.

= References
+ Castellan B, Ruiz O. Cueing memories in sleep. _Memory Reviews_ 2018; 25: 60–82.
+ Eklund P, Varma S. Unsupervised cueing fails at home. _Behavioural Rhythms_ 2021; 16: 90–99.
+ Moreau C, Lindgren A. A meta-analysis of memory reactivation. _Memory Reviews_ 2022; 29: 145–170.
