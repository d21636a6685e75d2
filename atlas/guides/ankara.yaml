name: Ankara
aka: [Angora]
depth: short
country: TR
region: europe
timeZone: Europe/Istanbul
at: [39.9120, 32.8580]
categories: [city]
tagline: Hittite lions and Atatürk's tomb
expect: "Atatürk turned a provincial wool town into a capital, and it is now a hilly city of civil servants and students. Two outstanding sights and an old citadel justify the stop. Prices are well below Istanbul's, the main roads are unkind to walkers, and winters are cold."
highlights: [The guard change at Anıtkabir, Nine thousand years in one museum, Red roofs from the citadel]
bestMonths: [5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [5, 7, 12, 18, 23, 27, 31, 31, 27, 20, 13, 7]
  lowC: [-2, -1, 2, 6, 10, 14, 17, 17, 13, 8, 3, -1]
  rainDays: [7, 7, 7, 7, 9, 6, 2, 2, 3, 5, 5, 7]
transport: { mode: taxi, kmh: 24, accessMinutes: 6, advice: "Metered taxis are summoned by yellow buttons on lamp posts. Metro lines meet at Kızılay; ride up to the citadel and walk down." }
areas:
  - { name: Kavaklıdere, aka: [Kızılay, Çankaya], at: [39.9080, 32.8590], stay: true, about: "Embassies, shops and most good hotels." }
  - { name: Ulus, at: [39.9400, 32.8600], about: "The Roman and Ottoman town below the citadel." }
  - { name: Anıttepe, at: [39.9250, 32.8370], about: "The wooded hill of the mausoleum." }
hubs:
  - { name: Esenboğa Airport, is: airport, code: ESB, at: [40.1150, 32.9930], by: bus, minutes: 55, how: "Airport coaches run to Kızılay and the AŞTİ terminal." }
  - { name: Ankara YHT station, is: station, at: [39.9350, 32.8430], by: taxi, minutes: 12, how: "Fast trains from Istanbul arrive behind the 1930s station." }
dishes:
  - { name: Ankara tava, for: meal, about: "Lamb baked on buttery orzo or rice." }
  - { name: Ankara döner, for: meal, diets: [halal], about: "Broad leaves of wood-roasted meat, with no sauce." }
  - { name: simit, for: snack, diets: [vegetarian, vegan], about: "The local sesame ring is thin and dark with grape molasses." }
sights:
  - { name: Anıtkabir, aka: [Atatürk's Mausoleum], is: landmark, area: Anıttepe, at: [39.9251, 32.8369], fame: 5, minutes: 130, tags: [history, architecture], setting: mixed, price: 0, hours: "09:00-16:00",
      why: "The republic's place of pilgrimage", about: "An avenue of lions leads to the founder's tomb and a museum of his war." }
  - { name: Museum of Anatolian Civilisations, aka: [Museum of Anatolian Civilizations], is: museum, area: Ulus, at: [39.9384, 32.8619], fame: 5, minutes: 120, tags: [history, art], setting: indoor, price: 2, hours: "08:30-17:00",
      why: "Çatalhöyük's goddess and bronze stags", about: "Hittite reliefs line the hall of an Ottoman covered market." }
  - { name: Ankara Castle, aka: [Ankara Kalesi], is: castle, area: Ulus, at: [39.9390, 32.8655], fame: 4, minutes: 70, tags: [views, history], setting: outdoor, price: 0, daylight: true, hours: "09:00-18:00", best: sunset, effort: moderate,
      why: "Walls patched with Roman marble", about: "The eastern bastion has the widest view and no railings." }
  - { name: Rahmi M. Koç Museum, aka: [Çengelhan], is: museum, area: Ulus, at: [39.9373, 32.8637], fame: 3, minutes: 80, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Model trains in a caravanserai", about: "Room after room holds toys, engines and diving suits." }
  - { name: Hacı Bayram Mosque, aka: [Temple of Augustus], is: mosque, area: Ulus, at: [39.9444, 32.8580], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 0, hours: "09:00-19:00; Fr 14:30-19:00",
      why: "It leans on a Roman temple", about: "The ruined walls carry Augustus's own account of his deeds." }
  - { name: Hamamönü, is: quarter, area: Ulus, at: [39.9335, 32.8655], fame: 3, minutes: 55, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Coffee brewed in hot sand", about: "Restored Ottoman houses hold cafés and craft studios." }
  - { name: State Art and Sculpture Museum, is: gallery, area: Ulus, at: [39.9335, 32.8555], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "Turkish painting from Osman Hamdi on", about: "The ornate marble building dates from the republic's first decade." }
  - { name: Ethnography Museum, is: museum, area: Ulus, at: [39.9328, 32.8548], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 1, hours: "08:30-17:00",
      why: "Seljuk doors and pulpits in walnut", about: "Atatürk's body rested in the hall for fifteen years." }
  - { name: Kocatepe Mosque, is: mosque, area: Kavaklıdere, at: [39.9167, 32.8607], fame: 3, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-19:00; Fr 14:30-19:00",
      why: "A crystal globe under a vast dome", about: "It looks 16th-century but was completed in 1987." }
  - { name: Atakule, is: viewpoint, area: Kavaklıdere, at: [39.8860, 32.8560], fame: 3, minutes: 45, tags: [views], setting: indoor, price: 1, hours: "11:00-21:00",
      why: "The capital's hills from a tower", about: "A glass lift rises from the mall at its base." }
  - { name: Kuğulu Park, is: park, area: Kavaklıdere, at: [39.9020, 32.8602], fame: 2, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening, daylight: false, kids: great,
      why: "Swans at the end of the bar street", about: "People meet at this pocket park before a night on Tunalı Hilmi." }
  - { name: Ulus Hali, is: market, area: Ulus, at: [39.9408, 32.8570], fame: 2, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:00-18:00", best: morning,
      why: "Anchovies, olives and shouting", about: "The old food hall sits just off Anafartalar Street." }
eateries:
  - { name: Boğaziçi Lokantası, area: Ulus, at: [39.9385, 32.8565], cuisine: [turkish], price: 2, serves: [lunch], diets: [vegetarian, halal], hours: "11:00-18:00",
      why: "Ankara tava on Denizciler Street" }
  - { name: Uludağ Kebapçısı, area: Ulus, at: [39.9368, 32.8562], cuisine: [turkish], price: 3, serves: [lunch, dinner], diets: [halal], hours: "11:30-21:30",
      why: "Döner under sizzling butter" }
  - { name: Trilye, area: Kavaklıdere, at: [39.8945, 32.8745], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-23:00", book: advised,
      why: "The diplomats' fish restaurant" }
  - { name: Göksu, area: Kavaklıdere, at: [39.9215, 32.8575], cuisine: [turkish], price: 3, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Grills and soufflé on Bayındır Street" }
