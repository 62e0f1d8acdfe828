<resources>
    <string name="app_name">Rafiq</string>
    <string name="health_rationale_title">How Rafiq uses your health data</string>
    <string name="health_rationale">Rafiq reads your heart rate, blood pressure, glucose, blood oxygen, steps and weight to chart them, learn what is usual for you and alert you to a dangerous reading.\n\nThe readings are stored on your insurer’s server, where your care team can see them. Claims and support staff cannot. Rafiq writes nothing to Health Connect.\n\nYou can stop at any time under Health, Connected devices.</string>
</resources>
