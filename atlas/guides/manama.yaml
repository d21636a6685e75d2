name: Manama
aka: [Bahrain]
depth: short
country: BH
region: middle-east
timeZone: Asia/Bahrain
at: [26.2340, 50.5770]
categories: [city]
tagline: Pearl merchants and Dilmun graves
expect: "Bahrain has more visible history than its neighbours and a looser social life, which draws Saudi crowds at weekends. The whole country is within an hour's drive. Public beaches are poor and summer is brutally humid. Several governments advise against non-essential travel because of conflict in the Gulf, so check current advice."
highlights: [The Pearling Path in Muharraq, Bahrain Fort at sundown, Breakfast in the souq]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [20, 22, 25, 30, 35, 37, 39, 39, 37, 33, 28, 23]
  lowC: [14, 15, 18, 22, 27, 29, 31, 31, 29, 26, 21, 17]
  rainDays: [2, 2, 2, 1, 0, 0, 0, 0, 0, 0, 1, 2]
transport: { mode: taxi, kmh: 32, accessMinutes: 8, advice: "Use Uber in town, and hire a car or driver for the south. Red buses are cheap but indirect." }
areas:
  - { name: Central Manama, at: [26.2290, 50.5880], stay: true, about: "The souq, museums and Adliya's restaurants." }
  - { name: Muharraq, at: [26.2530, 50.6130], about: "The former capital, over the causeway." }
  - { name: Karbabad, at: [26.2335, 50.5210], about: "Palm gardens on the north shore." }
  - { name: A'ali, at: [26.1580, 50.5230], about: "A potters' village among burial mounds." }
  - { name: Sakhir, at: [26.0200, 50.5020], about: "Desert round the racing circuit." }
  - { name: Southern oilfield, at: [25.9940, 50.5830], about: "Sand, pipelines and winter camps." }
hubs:
  - { name: Bahrain International Airport, is: airport, code: BAH, at: [26.2690, 50.6260], by: taxi, minutes: 20, how: "It is a short metered ride over the bridge from Muharraq." }
dishes:
  - { name: muhammar, for: meal, about: "Date-sweetened rice with fried rabbitfish." }
  - { name: Bahraini tikka, for: meal, diets: [halal], about: "Tiny skewers of beef rubbed with black lime." }
  - { name: halwa, for: snack, about: "A sticky saffron jelly full of nuts." }
sights:
  - { name: Bahrain National Museum, is: museum, area: Central Manama, at: [26.2410, 50.5977], fame: 5, minutes: 110, tags: [history, art], setting: indoor, price: 1, hours: "We-Mo 09:00-20:00",
      why: "A whole burial mound brought indoors", about: "Seals and pots explain Dilmun, which traded between Sumer and the Indus." }
  - { name: Bahrain Fort, aka: [Qal'at al-Bahrain], is: castle, area: Karbabad, at: [26.2335, 50.5206], fame: 5, minutes: 90, tags: [history, views], setting: outdoor, price: 0, hours: "08:00-18:00", best: sunset, kids: great,
      why: "Portuguese walls on 4,000 years of town", about: "Excavated streets lie between the moat and the date palms." }
  - { name: Pearling Path, aka: [Bahrain Pearling Trail], is: quarter, area: Muharraq, at: [26.2500, 50.6105], fame: 4, minutes: 110, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Follow the pearl-shaped street lamps", about: "The route links divers' and merchants' houses with bold new concrete." }
  - { name: Al Fateh Grand Mosque, is: mosque, area: Central Manama, at: [26.2190, 50.5980], fame: 4, minutes: 50, tags: [religion, architecture], setting: indoor, price: 0, hours: "Sa-Th 09:00-16:00",
      why: "Free tours that invite any question", about: "Its great dome is made of fibreglass." }
  - { name: Manama Souq, aka: [Bab Al Bahrain], is: market, area: Central Manama, at: [26.2340, 50.5757], fame: 4, minutes: 70, tags: [shopping, local-life], setting: mixed, price: 0, hours: "09:00-13:00,16:00-21:00; Fr 16:00-21:00", best: morning,
      why: "Gold, cloth and natural pearls", about: "A Hindu temple two centuries old hides in the lanes behind the gate." }
  - { name: Beit Al Quran, is: museum, area: Central Manama, at: [26.2397, 50.5917], fame: 3, minutes: 50, tags: [art, religion], setting: indoor, price: 0, hours: "Sa-Th 09:00-12:30", kids: dull,
      why: "Verses written on grains of rice", about: "The manuscripts go back to Islam's first centuries." }
  - { name: Shaikh Isa bin Ali House, is: palace, area: Muharraq, at: [26.2530, 50.6120], fame: 3, minutes: 35, tags: [architecture, history], setting: mixed, price: 1, hours: "We,Th,Sa,Su 09:00-14:00",
      why: "Stand under a working wind tower", about: "The ruler's coral-stone home has four courtyards." }
  - { name: Arad Bay, aka: [Dohat Arad], is: park, area: Muharraq, at: [26.2615, 50.6280], fame: 1, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Wading birds beside the runway", about: "A level track circles a protected tidal lagoon." }
  - { name: Royal burial mounds, aka: [Dilmun Burial Mounds], is: ruins, area: A'ali, at: [26.1590, 50.5160], fame: 3, minutes: 50, tags: [history, art], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Kings' tombs taller than the houses", about: "Potters fire their kilns right beside them." }
  - { name: Tree of Life, is: nature, area: Southern oilfield, at: [25.9941, 50.5831], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "One green tree in bare desert", about: "It has survived for about four hundred years with no visible water." }
  - { name: Al Areen Wildlife Park, is: zoo, area: Sakhir, at: [26.0160, 50.4960], fame: 2, minutes: 110, tags: [animals], setting: outdoor, price: 1, hours: "09:00-16:00; Fr 14:00-16:00", kids: great,
      why: "Arabian oryx and gazelles", about: "The reserve breeds desert species and has ponds of flamingos." }
  - { name: Block 338, is: nightlife, area: Central Manama, at: [26.2135, 50.5915], fame: 3, minutes: 70, tags: [nightlife, art], setting: outdoor, price: 0, hours: "17:00-24:00", best: evening,
      why: "Murals and garden bars in Adliya", about: "These few streets are the easiest place to go out on foot." }
eateries:
  - { name: Haji's Cafe, area: Central Manama, at: [26.2345, 50.5742], cuisine: [bahraini], price: 1, serves: [breakfast, lunch, dinner], diets: [halal, vegetarian], hours: "06:00-21:00",
      why: "Blue benches in an alley since 1950" }
  - { name: Lanterns, area: Central Manama, at: [26.2150, 50.5900], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:30",
      why: "Adliya's long-running curry house" }
  - { name: Coco's, area: Central Manama, at: [26.2135, 50.5905], cuisine: [international], price: 2, serves: [lunch, dinner], hours: "09:00-23:00", kids: great,
      why: "Big plates in a leafy yard" }
  - { name: Showaiter Sweets, area: Muharraq, at: [26.2500, 50.6095], cuisine: [dessert], price: 1, serves: [snack], hours: "09:00-21:00; Fr 15:00-21:00",
      why: "Halwa spooned warm from the pan" }
