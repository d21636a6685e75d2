name: Riyadh
aka: [Ar-Riyad]
depth: short
country: SA
region: middle-east
timeZone: Asia/Riyadh
at: [24.7000, 46.6810]
categories: [city]
tagline: Mud forts and motorways
expect: "The Saudi capital is a vast desert grid under constant construction, with a few mud-brick quarters recalling how it began. Sights open late and people stay out past midnight. Alcohol, same-sex relations and criticism of the state are criminal matters. Summer is extreme. Several governments advise against non-essential travel to the kingdom, so check current advice."
highlights: [At-Turaif lit at night, The Sky Bridge at dusk, Kabsa eaten on a carpet]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [20, 24, 28, 34, 39, 43, 44, 44, 41, 35, 28, 22]
  lowC: [9, 11, 15, 21, 26, 28, 29, 29, 26, 21, 15, 11]
  rainDays: [2, 1, 3, 4, 1, 0, 0, 0, 0, 0, 2, 2]
transport: { mode: taxi, kmh: 25, accessMinutes: 8, advice: "The metro's blue line joins the old centre, Olaya and the financial district, and takes bank cards. Use Uber or Careem for Diriyah." }
areas:
  - { name: Olaya, at: [24.7000, 46.6810], stay: true, about: "Hotels between the two landmark towers." }
  - { name: Old Riyadh, aka: [Dirah, Murabba], at: [24.6380, 46.7120], about: "The fort, souqs and museum quarter." }
  - { name: Diriyah, at: [24.7350, 46.5750], about: "The ruling family's first capital, on a wadi." }
  - { name: Financial District, aka: [KAFD], at: [24.7650, 46.6250], about: "New towers and entertainment zones in the north." }
hubs:
  - { name: King Khalid Airport, is: airport, code: RUH, at: [24.9590, 46.7020], by: metro, minutes: 60, how: "Take the yellow line and change at KAFD." }
dishes:
  - { name: kabsa, for: meal, diets: [halal], about: "A shared platter of spiced rice and meat." }
  - { name: jareesh, for: meal, about: "Cracked wheat simmered with yoghurt and topped with onion." }
  - { name: Saudi coffee, for: drink, diets: [vegetarian], about: "Lightly roasted, yellow with spice and served with dates." }
sights:
  - { name: At-Turaif, aka: [At-Turaif District], is: ruins, area: Diriyah, at: [24.7335, 46.5730], fame: 5, minutes: 120, tags: [history, architecture], setting: outdoor, price: 1, hours: "17:00-23:00", daylight: false, book: advised,
      why: "Mud palaces of the first Saudi state", about: "Walkways thread the town that an Ottoman army wrecked in 1818.", tip: "It has closed for part of past summers, so check the official site." }
  - { name: Kingdom Centre Sky Bridge, aka: [Kingdom Centre], is: viewpoint, area: Olaya, at: [24.7114, 46.6744], fame: 5, minutes: 55, tags: [views], setting: indoor, price: 3, hours: "12:00-22:30; Fr 16:00-22:30", best: sunset, kids: great,
      why: "Walk the top of the bottle opener", about: "A glazed corridor spans the tower's gap at nearly 300 metres." }
  - { name: National Museum of Saudi Arabia, is: museum, area: Old Riyadh, at: [24.6473, 46.7108], fame: 4, minutes: 120, tags: [history], setting: indoor, price: 0, hours: "Mo-Th,Sa 09:00-19:00; Fr 14:00-20:00",
      why: "From rock art to the first oil well", about: "Eight halls begin with a meteorite from the Empty Quarter." }
  - { name: Masmak Fortress, aka: [Masmak Fort], is: castle, area: Old Riyadh, at: [24.6312, 46.7134], fame: 4, minutes: 40, tags: [history], setting: mixed, price: 0, hours: "09:00-20:00; Fr 16:00-20:00",
      why: "A spear tip still stuck in the gate", about: "Ibn Saud's raid on it in 1902 began the modern kingdom." }
  - { name: Souq Al Zal, is: market, area: Old Riyadh, at: [24.6290, 46.7130], fame: 4, minutes: 60, tags: [shopping, local-life], setting: mixed, price: 0, hours: "16:00-22:00",
      why: "Cloaks, incense and an antiques auction", about: "Sandal makers and carpet dealers have traded here for a century." }
  - { name: Deera Square, aka: [Al Safat Square], is: square, area: Old Riyadh, at: [24.6308, 46.7118], fame: 2, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Fountains on the old execution ground", about: "The governor's palace and main mosque face it in Najdi style." }
  - { name: King Abdulaziz Historical Centre gardens, is: park, area: Old Riyadh, at: [24.6455, 46.7105], fame: 2, minutes: 40, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A hundred palms by Murabba Palace", about: "Families picnic under the striped water tower." }
  - { name: Bujairi Terrace, is: quarter, area: Diriyah, at: [24.7370, 46.5755], fame: 3, minutes: 60, tags: [food, views], setting: outdoor, price: 2, hours: "10:00-24:00", book: advised,
      why: "Coffee facing the floodlit ruins", about: "The evening entry pass counts towards a restaurant bill." }
  - { name: King Abdullah Financial District, is: quarter, area: Financial District, at: [24.7640, 46.6405], fame: 3, minutes: 60, tags: [architecture], setting: mixed, price: 0, hours: "24/7",
      why: "A metro station like wind-blown dunes", about: "Zaha Hadid's lattice leads to faceted towers and a crystal-shaped mosque." }
  - { name: Boulevard City, is: quarter, area: Financial District, at: [24.7690, 46.6040], fame: 3, minutes: 100, tags: [nightlife], setting: outdoor, price: 0, hours: "17:00-24:00", best: evening, kids: great,
      why: "Giant screens and arcade halls", about: "It is liveliest during the winter festival season." }
  - { name: King Fahd National Library, is: landmark, area: Olaya, at: [24.6855, 46.6865], fame: 2, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A cube wrapped in white sails", about: "Its lawn has the best view of the Faisaliah tower." }
  - { name: Tahlia Street, is: quarter, area: Olaya, at: [24.6985, 46.6920], fame: 2, minutes: 45, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Coffee shops and cruising cars", about: "It is one of the few streets with pavements made for strolling." }
eateries:
  - { name: Najd Village, area: Olaya, at: [24.7035, 46.6630], cuisine: [saudi], price: 2, serves: [lunch, dinner], diets: [halal], hours: "13:00-23:30", kids: great,
      why: "Floor seating on Takhassusi Street" }
  - { name: The Globe, area: Olaya, at: [24.6903, 46.6853], cuisine: [european], price: 4, serves: [dinner], diets: [halal], hours: "19:00-23:30", book: required, kids: dull,
      why: "Dinner inside the Faisaliah's glass ball" }
  - { name: Takya, area: Diriyah, at: [24.7372, 46.5750], cuisine: [saudi], price: 4, serves: [lunch, dinner], diets: [halal], hours: "13:00-23:30", book: advised,
      why: "Regional recipes, reworked, at Bujairi" }
  - { name: Lusin, area: Olaya, at: [24.6975, 46.6840], cuisine: [armenian], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "13:00-23:30",
      why: "Cherry kebab in the Centria mall" }
