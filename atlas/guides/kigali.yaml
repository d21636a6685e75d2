name: Kigali
depth: short
country: RW
region: africa
timeZone: Africa/Kigali
at: [-1.9500, 30.0650]
categories: [city]
tagline: Swept streets over many hills
expect: "Rwanda's capital is strikingly clean and safe to walk, and the genocide of 1994 is remembered everywhere. Politics and ethnicity are not for casual talk. Plastic bags are banned, and the city shuts for community work on the last Saturday morning of each month. Governments advise against parts of the Congo border."
highlights: [The Genocide Memorial, A walk through Nyamirambo, Brochettes with a view of the lights]
bestMonths: [1, 2, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [27, 28, 27, 26, 26, 27, 27, 28, 28, 27, 26, 27]
  lowC: [16, 16, 16, 16, 16, 16, 15, 16, 16, 16, 16, 16]
  rainDays: [8, 9, 12, 15, 10, 2, 1, 4, 8, 13, 14, 10]
closingDays: Apr 7 off
transport: { mode: taxi, kmh: 22, accessMinutes: 8, advice: "Roads wind round the ridges, so everything is further than it looks. Yego cabs have meters, and motorcycle taxis carry a spare helmet.", links: [[Kiyovu, Nyamata, taxi, 55], [Gisozi, Nyamata, taxi, 60], [Nyamirambo, Nyamata, taxi, 55], [Kimihurura and Kacyiru, Nyamata, taxi, 45], [Kimironko, Nyamata, taxi, 50]] }
areas:
  - { name: Kiyovu, aka: [City centre], at: [-1.9500, 30.0620], stay: true, about: "Banks and hotels on the main hill." }
  - { name: Gisozi, at: [-1.9305, 30.0605], about: "The slope across the northern valley." }
  - { name: Nyamirambo, at: [-1.9780, 30.0480], about: "The lively Muslim quarter." }
  - { name: Kimihurura and Kacyiru, at: [-1.9480, 30.0900], stay: true, about: "Ministries, studios and restaurants." }
  - { name: Kimironko, at: [-1.9570, 30.1350], about: "Eastern suburbs near the airport." }
  - { name: Nyamata, at: [-2.1490, 30.0935], about: "A country town forty minutes south." }
hubs:
  - { name: Kigali Airport, is: airport, code: KGL, at: [-1.9635, 30.1350], by: taxi, minutes: 25, how: "Allow time for the vehicle search when you leave." }
dishes:
  - { name: goat brochettes, for: meal, about: "Skewers with grilled banana and drops of chilli oil." }
  - { name: isombe, for: meal, about: "Pounded cassava leaves with groundnut." }
  - { name: ikivuguto, for: drink, diets: [vegetarian], about: "Thick soured milk from a milk bar." }
sights:
  - { name: Kigali Genocide Memorial, is: museum, area: Gisozi, at: [-1.9305, 30.0605], fame: 5, minutes: 140, tags: [history], setting: mixed, price: 0, hours: "09:00-17:00; Sa 13:00-17:00", kids: no,
      why: "The grave of a quarter of a million", about: "Leave the next hour free after the children's room." }
  - { name: Kimironko Market, is: market, area: Kimironko, at: [-1.9497, 30.1262], fame: 5, minutes: 70, tags: [shopping, food], setting: indoor, price: 0, hours: "08:00-18:00; Sa 12:00-18:00", best: morning,
      why: "Choose a cloth, collect a shirt", about: "Tailors sit beyond the pyramids of beans." }
  - { name: Nyamirambo walking tour, aka: [Nyamirambo Women's Center], is: activity, area: Nyamirambo, at: [-1.9760, 30.0500], fame: 4, minutes: 160, tags: [local-life], setting: outdoor, price: 2, hours: "09:00-16:30", book: advised, effort: moderate,
      why: "A milk bar, a salon and a home lunch", about: "A women's cooperative supplies the guides." }
  - { name: Inema Arts Center, is: gallery, area: Kimihurura and Kacyiru, at: [-1.9440, 30.0910], fame: 4, minutes: 50, tags: [art], setting: mixed, price: 0, hours: "10:00-18:00", kids: great,
      why: "Painters at work in a bright yard", about: "Two self-taught brothers started it." }
  - { name: Campaign Against Genocide Museum, is: museum, area: Kimihurura and Kacyiru, at: [-1.9525, 30.0990], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00", kids: dull,
      why: "Inside a shell-marked parliament", about: "It gives the victors' account of the war; bring a passport." }
  - { name: Kandt House Museum, is: museum, area: Kiyovu, at: [-1.9465, 30.0530], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "The German bungalow that began the city", about: "Photographs show the kingdom as colonists found it." }
  - { name: Belgian Peacekeepers Memorial, aka: [Camp Kigali], is: landmark, area: Kiyovu, at: [-1.9565, 30.0625], fame: 3, minutes: 30, tags: [history], setting: mixed, price: 0, hours: "09:00-17:00", kids: dull,
      why: "Ten pillars by a bullet-riddled room", about: "The soldiers' deaths led the UN to pull back." }
  - { name: Nyandungu Eco-Park, is: park, area: Kimironko, at: [-1.9580, 30.1460], fame: 3, minutes: 100, tags: [nature, animals], setting: outdoor, price: 1, hours: "07:00-18:00", kids: great,
      why: "Crowned cranes in a restored marsh", about: "Bicycles are for hire at the gate." }
  - { name: Hôtel des Mille Collines, is: landmark, area: Kiyovu, at: [-1.9468, 30.0620], fame: 3, minutes: 45, tags: [history], setting: mixed, price: 1, hours: "10:00-22:00", best: evening,
      why: "The real Hotel Rwanda", about: "Over 1,200 people sheltered here and drank from the pool." }
  - { name: Kigali Convention Centre, is: landmark, area: Kimihurura and Kacyiru, at: [-1.9545, 30.0938], fame: 2, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A glowing dome like a royal hut", about: "It is usually lit in the colours of the flag." }
  - { name: Nyamata Genocide Memorial, is: landmark, area: Nyamata, at: [-2.1489, 30.0941], fame: 3, minutes: 60, tags: [history], setting: mixed, price: 0, hours: "Mo-Fr 09:00-16:00", kids: no, why: "The church where thousands sought refuge", about: "The clothes of those killed lie on the pews, and their remains are in vaults behind." }
eateries:
  - { name: Heaven, area: Kiyovu, at: [-1.9465, 30.0655], cuisine: [african, international], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "A hillside deck that trains its staff" }
  - { name: Repub Lounge, area: Kimihurura and Kacyiru, at: [-1.9575, 30.0850], cuisine: [african], price: 2, serves: [dinner], hours: "Mo-Sa 18:00-23:00",
      why: "Goat stew and lake sardines" }
  - { name: Khana Khazana, area: Kiyovu, at: [-1.9540, 30.0670], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,18:00-22:30",
      why: "Kiyovu's dependable curry house" }
  - { name: Question Coffee, area: Kimihurura and Kacyiru, at: [-1.9520, 30.1020], cuisine: [cafe], price: 1, serves: [breakfast, snack], hours: "Mo-Sa 08:00-17:00",
      why: "Women growers' beans in Gishushu" }
