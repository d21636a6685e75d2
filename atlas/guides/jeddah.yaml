name: Jeddah
aka: [Jiddah, Jedda]
depth: short
country: SA
region: middle-east
timeZone: Asia/Riyadh
at: [21.5200, 39.1620]
categories: [city]
tagline: Coral houses on the pilgrims' coast
expect: "Centuries of pilgrims have made Mecca's port the most mixed and relaxed Saudi city, though the kingdom's strict laws still apply. The old town is being restored house by house, and little stirs before late afternoon. It is hot even in January. Several governments advise against non-essential travel to the kingdom, so check current advice."
highlights: [Wooden balconies in Al-Balad, The fountain from the Corniche, Red Sea fish picked from the ice]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [29, 30, 32, 35, 37, 38, 39, 39, 38, 37, 34, 31]
  lowC: [18, 18, 20, 22, 24, 25, 27, 28, 27, 24, 22, 20]
  rainDays: [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1]
transport: { mode: taxi, kmh: 30, accessMinutes: 8, advice: "The city stretches for forty kilometres and has no metro, so rely on Uber or Careem. Al-Balad is explored on foot." }
areas:
  - { name: Al-Balad, at: [21.4855, 39.1870], about: "The old merchant town." }
  - { name: Al Hamra, at: [21.5200, 39.1620], stay: true, about: "Hotels on the central lagoon." }
  - { name: North Corniche, at: [21.6200, 39.1080], stay: true, about: "The newer seafront and racing circuit." }
  - { name: Rawdah and Faisaliyah, at: [21.5680, 39.1650], about: "Inland districts of villas and restaurants." }
hubs:
  - { name: King Abdulaziz Airport, is: airport, code: JED, at: [21.6620, 39.1730], by: taxi, minutes: 35, how: "App cars have a signed pick-up zone at Terminal 1." }
dishes:
  - { name: sayadiyah, for: meal, about: "Fish on rice browned with onions." }
  - { name: saleeg, for: meal, diets: [halal], about: "Milky rice under roast chicken." }
  - { name: mutabbaq, for: snack, about: "A folded fried pancake of egg, leek and mince." }
sights:
  - { name: Al-Balad lanes, aka: [Al-Balad, Historic Jeddah], is: quarter, area: Al-Balad, at: [21.4860, 39.1875], fame: 5, minutes: 120, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Leaning towers hung with lattices", about: "Green and brown roshan windows were built to catch the sea breeze." }
  - { name: King Fahd's Fountain, is: viewpoint, area: Al Hamra, at: [21.5175, 39.1530], fame: 5, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "18:30-24:00", best: evening, kids: great,
      why: "Seawater fired 260 metres up", about: "Families watch from rugs on the Al Hamra Corniche." }
  - { name: Nassif House, aka: [Nasseef House], is: landmark, area: Al-Balad, at: [21.4840, 39.1877], fame: 4, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The mansion with the town's one tree", about: "Ibn Saud lodged here in 1925; the interior opens only now and then." }
  - { name: Souq Al Alawi, is: market, area: Al-Balad, at: [21.4845, 39.1895], fame: 4, minutes: 55, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "16:30-22:30",
      why: "Frankincense on the road to Mecca Gate", about: "Traders from Yemen and East Africa line the slope." }
  - { name: Al-Shafi'i Mosque, is: mosque, area: Al-Balad, at: [21.4858, 39.1890], fame: 3, minutes: 20, tags: [religion, history], setting: mixed, price: 0, hours: "Sa-Th 13:00-20:00",
      why: "A floor sunk below the street by age", about: "Ask at the door before looking into the timber-pillared court." }
  - { name: Al Rahma Mosque, aka: [Floating Mosque], is: mosque, area: North Corniche, at: [21.6487, 39.1010], fame: 4, minutes: 35, tags: [religion, views], setting: mixed, price: 0, hours: "08:00-21:00; Fr 14:30-21:00", best: sunset,
      why: "On stilts over the Red Sea", about: "At high tide the turquoise dome seems to drift offshore." }
  - { name: Jeddah Waterfront, is: park, area: North Corniche, at: [21.6020, 39.1070], fame: 4, minutes: 70, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7", daylight: false, kids: great,
      why: "Piers and playgrounds above the reef", about: "Four kilometres of promenade fill as the sun goes." }
  - { name: Tayebat Museum, aka: [Al Tayebat International City], is: museum, area: Rawdah and Faisaliyah, at: [21.5685, 39.1770], fame: 3, minutes: 110, tags: [history, art], setting: indoor, price: 2, hours: "Sa-Th 08:30-12:00,17:00-21:00",
      why: "One collector's endless rooms", about: "Costumes, coins and manuscripts fill a mock Hijazi quarter." }
  - { name: teamLab Borderless Jeddah, is: gallery, area: Al-Balad, at: [21.4905, 39.1820], fame: 3, minutes: 130, tags: [art], setting: indoor, price: 3, hours: "Mo-Sa 14:00-21:00", kids: great, book: advised,
      why: "Projections that wander between rooms", about: "The digital museum stands by the old town's lagoon." }
  - { name: Central Fish Market, is: market, area: Al-Balad, at: [21.4965, 39.1745], fame: 3, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "06:00-18:00; Fr 06:00-11:00", best: morning,
      why: "Parrotfish and scarlet grouper", about: "Kitchens next door fry whatever you buy." }
  - { name: Jeddah Sculpture Museum, is: park, area: Al Hamra, at: [21.5215, 39.1535], fame: 2, minutes: 35, tags: [art], setting: outdoor, price: 0, hours: "24/7",
      why: "Moore and Miró on a lawn", about: "A 1970s mayor bought them for the city's roundabouts and shore." }
eateries:
  - { name: Al Nakheel, area: North Corniche, at: [21.5950, 39.1080], cuisine: [middle-eastern], price: 2, serves: [dinner], diets: [halal, vegetarian], hours: "17:00-01:00",
      why: "Grills and shisha on the Corniche" }
  - { name: Albaik Al-Balad, area: Al-Balad, at: [21.4845, 39.1830], cuisine: [fast-food], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-24:00; Fr 13:30-24:00", kids: great,
      why: "Jeddah's own fried chicken" }
  - { name: Fish market kitchens, area: Al-Balad, at: [21.4963, 39.1748], cuisine: [seafood], price: 2, serves: [lunch, dinner], diets: [halal], hours: "13:00-21:00",
      why: "Your own catch with brown rice" }
