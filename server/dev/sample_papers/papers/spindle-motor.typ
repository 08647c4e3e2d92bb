= Introduction
Pianists and athletes often find that a difficult passage is easier on the day after practice. In the laboratory, this offline gain is larger across a night of sleep than across a day awake [1].

Sleep spindles are bursts of 11 to 16 Hz activity that the thalamus generates during light non-REM sleep. They promote synaptic plasticity in the cortex, and their number rises after learning [2]. If spindles consolidate a skill, their effect should be local to the region that was trained. We tested this prediction with a task that engages one hemisphere.

= Methods
We enrolled 48 right-handed adults aged 20 to 32 years who had no musical training. Participants practised a five-element finger-tapping sequence with the left hand in twelve trials of 30 seconds.

The study used a crossover design. Each participant was retested once after 12 hours that included sleep and once after 12 hours awake, with different sequences and two weeks between the sessions.

Sleep was recorded with 128-channel EEG. An automatic detector identified slow spindles (11 to 13 Hz) and fast spindles (13 to 16 Hz). We defined spindle density as the number of spindles per minute of stage 2 sleep.

= Results
Tapping speed improved by 17% after sleep and by 4% after a day awake (p < 0.001). Accuracy stayed above 94% in both conditions, so the gain was not a trade of accuracy for speed.

Fast spindle density over the right motor cortex predicted the overnight gain (r = 0.58). The same measure over the untrained hemisphere did not, and neither did total sleep time (Table 1).

#figure(
  table(
    columns: 3,
    [Predictor], [r], [p],
    [Fast spindles, trained side], [0.58], [0.001],
    [Fast spindles, other side], [0.16], [0.28],
    [Slow spindles], [0.11], [0.46],
    [Total sleep time], [0.05], [0.74],
  ),
  caption: [Correlations with the overnight gain in speed.],
)

The slowest transitions within the sequence improved the most. Spindles that coincided with the peak of a slow oscillation were the best predictor of this selective gain.

= Discussion
Overnight motor gains were tied to spindles in the trained hemisphere and not to the amount of sleep. This local pattern is hard to explain by recovery from fatigue, which should affect both hemispheres alike. It complements work on declarative memory, where slow-wave sleep appears to matter more than spindles [3].

= Limitations
The main limitation is that the evidence is correlational, because we did not manipulate spindles. Retests took place at different times of day in the two conditions, so circadian effects cannot be excluded. Finger tapping may not represent skills that involve the whole body.

= Conclusion
Fast sleep spindles over the trained motor cortex predict how much a motor skill improves overnight. Stimulation studies should test whether inducing spindles increases the gain.

= References
+ Arden M, Kovalenko I. Offline gains in skill learning. _Annals of Motor Learning_ 2011; 20: 5–19.
+ Thorsen E, Baptiste J. Spindles and cortical plasticity. _Systems Neuroscience Letters_ 2018; 10: 140–152.
+ Hallam R, Quiroga T. Sleep and the fate of new memories. _Memory Reviews_ 2015; 22: 101–124.
