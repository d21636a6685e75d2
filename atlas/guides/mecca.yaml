name: Mecca
aka: [Makkah]
depth: short
country: SA
region: middle-east
timeZone: Asia/Riyadh
at: [21.4195, 39.8255]
categories: [city]
tagline: The pilgrimage city, for Muslims only
expect: "Only Muslims may enter Mecca, and police check on the roads. Pilgrims find the Kaaba ringed by hotel towers, with crowds at every hour and severe heat for most of the year. In the weeks round the Hajj only permit holders are let in. Several governments advise against non-essential travel to the kingdom, so check current advice."
highlights: [The first sight of the Kaaba, The climb to the Cave of Hira, The plain of Arafat]
bestMonths: [1, 11, 12]
nights: [3, 5]
climate:
  highC: [31, 32, 35, 39, 42, 44, 43, 43, 43, 40, 35, 32]
  lowC: [19, 19, 21, 25, 28, 29, 29, 30, 29, 26, 23, 20]
  rainDays: [1, 0, 1, 1, 0, 0, 0, 1, 1, 1, 2, 2]
transport: { mode: taxi, kmh: 25, accessMinutes: 14, advice: "Roads near the mosque close round each prayer, so expect to walk to your taxi. Hire one driver for a morning to see the outer sites." }
areas:
  - { name: Haram district, at: [21.4240, 39.8270], stay: true, about: "The valley floor round the Great Mosque." }
  - { name: Hira, at: [21.4560, 39.8620], about: "The slopes of the Mountain of Light." }
  - { name: Thawr, at: [21.3800, 39.8450], about: "A mountain suburb to the south." }
  - { name: Mina, at: [21.4150, 39.8850], about: "The valley of the Hajj camps." }
  - { name: Arafat, at: [21.3550, 39.9800], about: "An open plain twenty kilometres east." }
  - { name: Taneem, at: [21.4675, 39.8015], about: "The nearest edge of the sacred precinct." }
hubs:
  - { name: Jeddah Airport, is: airport, code: JED, at: [21.6620, 39.1730], by: taxi, minutes: 90, how: "Go by road, or by Haramain train from Terminal 1." }
  - { name: Makkah Haramain station, is: station, at: [21.4178, 39.7880], by: taxi, minutes: 25, how: "Taxis and buses cover the last four kilometres." }
dishes:
  - { name: mandi, for: meal, diets: [halal], about: "Pit-roasted lamb on smoky rice." }
  - { name: masoub, for: meal, diets: [vegetarian], about: "Banana mashed with bread, cream and honey." }
  - { name: sobia, for: drink, about: "A cold, sweet barley drink sold in Ramadan." }
sights:
  - { name: Masjid al-Haram, aka: [Great Mosque of Mecca, Kaaba], is: mosque, area: Haram district, at: [21.4225, 39.8262], fame: 5, minutes: 210, tags: [religion], setting: mixed, price: 0, hours: "24/7", effort: moderate,
      why: "Seven circuits of the Kaaba", about: "With the walk between Safa and Marwa, an umrah covers about five kilometres.", tip: "Check permit rules in the Nusuk app, and agree a numbered gate to meet at." }
  - { name: Cave of Hira, aka: [Jabal al-Nour], is: hike, area: Hira, at: [21.4575, 39.8595], fame: 5, minutes: 170, tags: [religion, views], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard, kids: dull,
      why: "The place of the first revelation", about: "Well over a thousand uneven steps lead to a cleft that holds a few people." }
  - { name: Mount Arafat, aka: [Jabal ar-Rahmah], is: landmark, area: Arafat, at: [21.3548, 39.9841], fame: 4, minutes: 50, tags: [religion, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "The hill of the Farewell Sermon", about: "A white pillar tops the boulders where the Hajj reaches its climax." }
  - { name: Clock Tower Museum, is: museum, area: Haram district, at: [21.4186, 39.8256], fame: 4, minutes: 90, tags: [science, views], setting: indoor, price: 3, hours: "14:00-22:00", best: sunset, kids: great,
      why: "Look straight down on the circling crowd", about: "Floors on astronomy and timekeeping end at a balcony." }
  - { name: Revelation Exhibition, aka: [Hira Cultural District], is: museum, area: Hira, at: [21.4560, 39.8680], fame: 3, minutes: 70, tags: [religion, history], setting: indoor, price: 1, hours: "09:00-21:00; Fr 16:00-21:00", kids: great,
      why: "The cave's story without the climb", about: "A full-size replica is part of the tour." }
  - { name: Jabal Thawr, is: landmark, area: Thawr, at: [21.3830, 39.8440], fame: 3, minutes: 25, tags: [religion, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The hiding place on the way to Medina", about: "Most pilgrims view it from the base, as the ascent takes two hours." }
  - { name: Mina tent city, aka: [Mina], is: landmark, area: Mina, at: [21.4157, 39.8785], fame: 3, minutes: 25, tags: [religion], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A valley of empty white tents", about: "Drivers pause by Al-Khayf Mosque and the Jamarat bridge." }
  - { name: Jannat al-Mu'alla, is: landmark, area: Haram district, at: [21.4368, 39.8292], fame: 3, minutes: 30, tags: [religion, history], setting: outdoor, price: 0, hours: "07:00-17:00", kids: dull,
      why: "Khadija's resting place", about: "Women look in from outside the railings." }
  - { name: Mosque of the Jinn, is: mosque, area: Haram district, at: [21.4334, 39.8290], fame: 2, minutes: 15, tags: [religion], setting: mixed, price: 0, hours: "12:00-20:30",
      why: "Where the jinn heard the Quran", about: "The small modern building is unlocked at prayer times." }
  - { name: Makkah Library, aka: [Bayt al-Mawlid], is: landmark, area: Haram district, at: [21.4250, 39.8299], fame: 3, minutes: 15, tags: [history, religion], setting: outdoor, price: 0, hours: "24/7",
      why: "The Prophet's reputed birthplace", about: "It is seen from the mosque's eastern forecourt." }
  - { name: Masjid Aisha, aka: [Masjid at-Taneem], is: mosque, area: Taneem, at: [21.4677, 39.8013], fame: 3, minutes: 35, tags: [religion], setting: indoor, price: 0, hours: "24/7",
      why: "The starting point for a second umrah", about: "There are washrooms for changing into ihram." }
eateries:
  - { name: Abraj Al Bait food court, area: Haram district, at: [21.4192, 39.8258], cuisine: [international], price: 1, serves: [lunch, dinner], diets: [halal], hours: "10:00-24:00; Fr 14:00-24:00", kids: great,
      why: "Biryani or bakso between prayers" }
  - { name: Al Ruwad, area: Haram district, at: [21.4188, 39.8268], cuisine: [middle-eastern], price: 3, serves: [breakfast, lunch, dinner], diets: [halal, vegetarian], hours: "06:30-10:30,13:00-15:30,19:30-23:00",
      why: "The Swissôtel's big buffet" }
  - { name: Al Dira, area: Haram district, at: [21.4183, 39.8254], cuisine: [middle-eastern], price: 4, serves: [dinner], diets: [halal], hours: "19:30-23:00",
      why: "Meze above the mosque, at the Fairmont" }
