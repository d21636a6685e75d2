name: Aruba
aka: [Oranjestad]
depth: short
country: AW
region: latin-america
timeZone: America/Aruba
at: [12.5600, -70.0500]
categories: [beach]
rhythm: beach
tagline: White sand, cactus and steady wind
expect: >-
  A dry Dutch island off Venezuela, rarely touched by hurricanes, with hotels on its sheltered west side and bare rock on the east.
  It is easy, safe and expensive, and feels American along Palm Beach. The breeze hides how fast you burn. Fill in the online ED card before flying.
highlights: [The leaning trees of Eagle Beach, Caves and cactus in Arikok, Fried fish on a jetty at Savaneta]
bestMonths: [1, 2, 3, 4, 5, 6, 7, 8]
nights: [5, 7]
climate:
  highC: [30, 30, 31, 32, 32, 32, 32, 33, 33, 32, 31, 30]
  lowC: [25, 25, 25, 26, 27, 27, 27, 27, 27, 27, 26, 25]
  rainDays: [8, 4, 2, 2, 2, 3, 5, 4, 4, 7, 10, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 35, accessMinutes: 7, advice: "Arubus links the hotel beaches with Oranjestad. Hire a car for the rest; the tracks of the north coast need four-wheel drive." }
areas:
  - { name: Noord, at: [12.5720, -70.0420], stay: true, about: "The hotel beaches and the north-west tip." }
  - { name: Oranjestad, at: [12.5190, -70.0370], about: "The capital and cruise port." }
  - { name: Arikok, at: [12.5100, -69.9500], about: "The boulder-strewn middle of the island." }
  - { name: San Nicolas, at: [12.4360, -69.9100], about: "The former refinery town and the southern shore." }
hubs:
  - { name: Queen Beatrix Airport, is: airport, code: AUA, at: [12.5040, -70.0080], by: taxi, minutes: 20, how: "Taxi fares are fixed by the government, per car." }
dishes:
  - { name: keshi yena, for: meal, about: "A shell of Gouda baked around spiced chicken, olives and raisins." }
  - { name: a pastechi, for: snack, about: "A fried turnover of cheese or meat, eaten in the morning." }
  - { name: pan bati, for: snack, diets: [vegetarian], about: "A soft cornmeal pancake served with stews." }
sights:
  - { name: Eagle Beach, is: beach, area: Noord, at: [12.5520, -70.0570], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Broad sand and two bent fofoti trees", about: "Hotels stay low and across the road, and leatherbacks nest from March." }
  - { name: Arikok National Park, is: nature, area: Arikok, at: [12.4985, -69.9490], fame: 5, minutes: 210, tags: [nature, adventure, history], setting: outdoor, price: 2, hours: "08:00-15:30", best: morning, effort: moderate,
      why: "Cave drawings and a pounded coast", about: "The park covers almost a fifth of the island.", tip: "Ordinary cars reach the caves, but the Natural Pool takes a jeep or a hot hike." }
  - { name: Palm Beach, is: beach, area: Noord, at: [12.5730, -70.0460], fame: 4, minutes: 150, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Pier bars and every water sport", about: "The high-rise hotels share three kilometres of very flat sea." }
  - { name: Baby Beach, is: beach, area: San Nicolas, at: [12.4145, -69.8805], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A lagoon shallow enough for toddlers", about: "Stay well inside the breakwater, as the gap has a fierce current." }
  - { name: California Lighthouse, is: viewpoint, area: Noord, at: [12.6138, -70.0514], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Last light over the dunes", about: "The hill is always open, and the tower can be climbed by day for a fee." }
  - { name: Antilla wreck cruise, is: boat, area: Noord, at: [12.5755, -70.0455], fame: 4, minutes: 180, tags: [adventure, animals], setting: outdoor, price: 4, hours: "09:00-12:15", book: required,
      why: "Float above a scuttled freighter", about: "Catamarans visit the German ship sunk in 1940 and a calmer cove." }
  - { name: San Nicolas murals, is: quarter, area: San Nicolas, at: [12.4350, -69.9095], fame: 3, minutes: 60, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "An oil town repainted wall by wall", about: "A yearly art fair adds to the works around the main street." }
  - { name: Alto Vista Chapel, is: church, area: Noord, at: [12.5760, -70.0110], fame: 3, minutes: 25, tags: [religion, views], setting: mixed, price: 0, hours: "09:00-17:00", everyDay: true,
      why: "A yellow chapel alone in the scrub", about: "White crosses line the road to the site of the island's first church." }
  - { name: Casibari Rock Formations, is: nature, area: Arikok, at: [12.5340, -69.9965], fame: 3, minutes: 35, tags: [nature, views], setting: outdoor, price: 0, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "A scramble up house-sized boulders", about: "Steps squeeze through the rocks to a view of Hooiberg hill." }
  - { name: National Archaeological Museum, is: museum, area: Oranjestad, at: [12.5215, -70.0385], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "Tu-Fr 10:00-16:00",
      why: "Aruba before the Spanish came", about: "Caquetío urns and shell tools are shown in a green merchant's house." }
  - { name: Palm Beach strip, is: quarter, area: Noord, at: [12.5725, -70.0430], fame: 3, minutes: 70, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "17:00-23:00", best: evening,
      why: "Stalls and bands behind the hotels", about: "Shops and casinos stay open late along Irausquin Boulevard." }
eateries:
  - { name: Zeerover, area: San Nicolas, at: [12.4485, -69.9485], cuisine: [seafood], price: 1, serves: [lunch, dinner], hours: "We-Su 11:00-20:30", why: "The catch, fried and sold by weight" }
  - { name: Papiamento, area: Noord, at: [12.5620, -70.0355], cuisine: [caribbean], price: 4, serves: [dinner], hours: "Mo-Sa 18:00-21:30", book: advised, why: "Keshi yena in a manor garden" }
  - { name: The West Deck, area: Oranjestad, at: [12.5125, -70.0335], cuisine: [caribbean], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Island snacks as the ships leave" }
  - { name: Linda's Dutch Pancakes, area: Noord, at: [12.5690, -70.0350], cuisine: [dutch], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "Tu-Sa 08:30-14:00", kids: great, why: "Pancakes wider than the plate" }
