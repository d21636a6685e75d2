name: Bodrum
aka: [Halicarnassus]
depth: short
country: TR
region: europe
timeZone: Europe/Istanbul
at: [37.0350, 27.4300]
categories: [beach]
rhythm: beach
tagline: White cubes round a crusader castle
expect: "The town curls round two bays, and a dry peninsula of coves and beach clubs spreads to the west. Beaches are narrow and people often swim from decks. In summer it is Turkey's dearest and loudest resort; from November to April much of the peninsula closes."
highlights: [Ancient shipwrecks in the castle, A day on a wooden gulet, Fish at the water's edge in Gümüşlük]
bestMonths: [5, 6, 9, 10]
nights: [3, 6]
climate:
  highC: [15, 16, 18, 21, 26, 32, 35, 35, 31, 26, 21, 17]
  lowC: [8, 9, 10, 13, 17, 21, 24, 24, 21, 17, 13, 10]
  rainDays: [10, 9, 7, 5, 2, 1, 0, 0, 1, 4, 7, 11]
transport: { mode: bus, kmh: 26, accessMinutes: 12, advice: "Dolmuş minibuses run to every bay, until late in summer. Taxis are expensive and parking in town is scarce." }
areas:
  - { name: Bodrum town, at: [37.0350, 27.4290], stay: true, about: "The harbour, bazaar and bars." }
  - { name: Bitez and Ortakent, at: [37.0280, 27.3650], stay: true, about: "Shallow bays backed by mandarin groves." }
  - { name: Gümüşlük, at: [37.0540, 27.2350], about: "A low-built fishing village at the western tip." }
  - { name: Yalıkavak, at: [37.1040, 27.2870], stay: true, about: "The superyacht corner of the north coast." }
hubs:
  - { name: Milas-Bodrum Airport, is: airport, code: BJV, at: [37.2480, 27.6720], by: bus, minutes: 60, how: "Havaş and Muttaş coaches meet domestic flights." }
  - { name: Bodrum Castle ferry port, is: port, at: [37.0320, 27.4275], by: walk, minutes: 10, how: "Boats from Kos tie up under the walls." }
dishes:
  - { name: çökertme kebab, for: meal, about: "Strips of veal on matchstick potatoes with yoghurt." }
  - { name: stuffed courgette flowers, for: snack, diets: [vegetarian], about: "Picked at dawn, filled with herbed rice and served cold." }
  - { name: rakı, for: drink, about: "Aniseed spirit clouded with water and sipped through dinner." }
sights:
  - { name: Bodrum Castle, aka: [Museum of Underwater Archaeology], is: castle, area: Bodrum town, at: [37.0317, 27.4290], fame: 5, minutes: 140, tags: [history, views], setting: mixed, price: 2, hours: "08:30-17:00; Nov-Mar Mo off", effort: moderate, kids: great,
      why: "Knights' towers full of sunken cargo", about: "The finds include a Bronze Age trader raised off Uluburun." }
  - { name: Gulet day cruise, is: boat, area: Bodrum town, at: [37.0352, 27.4280], fame: 5, minutes: 390, tags: [beach, nature], setting: outdoor, price: 3, hours: "May-Oct 10:30-17:00", book: advised, kids: great,
      why: "Swim stops in coves with no road", about: "Boats head for Orak or Black Island with lunch aboard.", tip: "Ask whether the boat plays loud music before you pay." }
  - { name: Mausoleum at Halicarnassus, is: ruins, area: Bodrum town, at: [37.0379, 27.4241], fame: 4, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "Tu-Su 08:30-17:00",
      why: "The footprint of an ancient wonder", about: "The knights took most of its stone for their castle." }
  - { name: Ancient Theatre, aka: [Theatre at Halicarnassus], is: ruins, area: Bodrum town, at: [37.0400, 27.4216], fame: 3, minutes: 30, tags: [history, views], setting: outdoor, price: 0, hours: "Tu-Su 08:30-16:30", effort: moderate,
      why: "Stone seats facing Kos", about: "Summer concerts still use the hillside above the main road." }
  - { name: Gümüşlük bay, aka: [Myndos], is: beach, area: Gümüşlük, at: [37.0535, 27.2345], fame: 4, minutes: 130, tags: [beach, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Old walls under shallow water", about: "Part of ancient Myndos lies between the shore and Rabbit Island." }
  - { name: Bitez Beach, is: beach, area: Bitez and Ortakent, at: [37.0255, 27.3800], fame: 4, minutes: 170, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Knee-deep for a long way out", about: "Cafés lend loungers to those who order lunch." }
  - { name: Bodrum windmills, is: viewpoint, area: Bodrum town, at: [37.0275, 27.4130], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset, effort: moderate,
      why: "A bay on either hand", about: "A row of stone mills marks the ridge above Gümbet." }
  - { name: Bodrum Maritime Museum, is: museum, area: Bodrum town, at: [37.0345, 27.4305], fame: 2, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Sponge divers' boats in miniature", about: "Thousands of shells are shown with the models." }
  - { name: Zeki Müren Arts Museum, is: museum, area: Bodrum town, at: [37.0300, 27.4400], fame: 2, minutes: 35, tags: [music, art], setting: indoor, price: 1, hours: "Tu-Su 08:30-17:00",
      why: "A singer's sequins and platform boots", about: "Turkey's most flamboyant star retired to this modest house." }
  - { name: Bodrum bazaar, is: market, area: Bodrum town, at: [37.0338, 27.4312], fame: 3, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "10:00-20:00", best: morning,
      why: "Handmade sandals under the vines", about: "Shaded alleys fill the neck of land behind the castle." }
  - { name: Bar Street, aka: [Cumhuriyet Caddesi], is: nightlife, area: Bodrum town, at: [37.0335, 27.4350], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-02:00", best: evening, kids: dull,
      why: "Drinks on the shingle, castle lit", about: "The music grows louder the further east you walk." }
  - { name: Yalıkavak Marina, is: quarter, area: Yalıkavak, at: [37.1035, 27.2850], fame: 3, minutes: 70, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "10:00-23:00",
      why: "Yachts the size of ferries", about: "Looking is free along the travertine quays." }
eateries:
  - { name: Kocadon, area: Bodrum town, at: [37.0365, 27.4255], cuisine: [turkish], price: 4, serves: [dinner], hours: "May-Oct 19:00-23:30", book: advised,
      why: "Meze in an old family courtyard" }
  - { name: Sünger Pizza, area: Bodrum town, at: [37.0345, 27.4215], cuisine: [pizza, turkish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:30", kids: great,
      why: "The sailors' local by the marina" }
  - { name: Gemibaşı, area: Bodrum town, at: [37.0358, 27.4225], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-23:30",
      why: "Octopus on Neyzen Tevfik Street" }
  - { name: Mimoza, area: Gümüşlük, at: [37.0560, 27.2335], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "May-Oct 12:00-23:30", book: advised,
      why: "Gourd lamps and tables in the shallows", tip: "Ask the price of everything before ordering." }
