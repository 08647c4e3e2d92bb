= Introduction
Adolescents need eight to ten hours of sleep, yet early school starts leave many with far less [1]. Research on sleep and memory has concentrated on sleep after learning. Sleep before learning may be as important, because it restores the capacity of the hippocampus to encode new information [2].

One night without any sleep impairs encoding in adults. Repeated short nights are much more common, and their effect on adolescents is unknown. We simulated a school week of short sleep and measured how well students formed new memories at its end.

= Methods
The participants were 62 students aged 15 to 18 years who lived in a boarding school during their holidays. We randomly assigned them to five hours or nine hours in bed for five consecutive nights. Wrist actigraphy confirmed that they kept to the schedule, and naps were not allowed.

After the fifth night, students viewed 160 photographs of landscapes and buildings. Recognition was tested after three nights of recovery sleep, so that tiredness during the test could not explain a difference. The test mixed the studied photographs with 80 new ones.

We measured attention each day with a ten-minute psychomotor vigilance task. A mediation analysis estimated how much of the memory deficit was due to lapses of attention.

= Results
Restricted students slept 4.8 hours per night and controls slept 8.1 hours. Sleep restriction reduced the number of recognized photographs by 14% (d = 0.81; p = 0.002). False alarms did not differ between the groups (Table 1).

#figure(
  table(
    columns: 3,
    [Measure], [5 hours], [9 hours],
    [Photographs recognized], [98], [114],
    [False alarms], [15], [14],
    [Attention lapses, day 5], [17.2], [3.9],
    [Sleepiness (1 to 9)], [6.4], [3.8],
  ),
  caption: [Group means by time in bed.],
)

Lapses of attention increased with each short night, but they explained only 26% of the memory deficit. Ratings of sleepiness levelled off after the second night, which indicates that students underestimated their impairment.

= Discussion
A week of short sleep reduced the ability to form new memories, even for photographs to which students had paid attention. Recovery sleep restored alertness but did not restore what had been poorly encoded. Sleeping longer at the weekend is therefore unlikely to make up for lessons attended while short of sleep. These results support later school start times [3].

= Limitations
A limitation of this study is that five hours in bed is more severe than the restriction that most students experience. The sample came from a single school and excluded habitual short sleepers. We did not image the brain, so the role of the hippocampus remains an inference.

= Conclusion
Five nights of restricted sleep impair memory encoding in adolescents, largely independently of attention.

= References
+ Whitcombe H, Sato R. Sleep duration on school nights. _Developmental Sleep Research_ 2019; 4: 1–15.
+ Brandvold K, Imai S. Sleep restores hippocampal capacity. _Systems Neuroscience Letters_ 2016; 8: 201–213.
+ Njoroge W, Pell D. School start times and grades. _Education and Health_ 2021; 27: 310–326.
