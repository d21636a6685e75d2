name: Penang
aka: [George Town, Pulau Pinang]
depth: short
country: MY
region: asia
timeZone: Asia/Kuala_Lumpur
at: [5.4175, 100.3365]
categories: [city]
tagline: Clan houses and hawker smoke
expect: >-
  George Town has block after block of old shophouses, with Chinese, Malay and Indian places of worship along one street and hawkers that Malaysians fly in for.
  A jungle hill and a small national park lie behind it. It is hot and sticky all year, many stalls keep irregular days, and the beaches are not worth a swim.
highlights: [Char kway teow from a charcoal wok, The gilded hall of the Khoo clan, Cool air on Penang Hill]
bestMonths: [1, 2, 3, 12]
nights: [3, 4]
climate:
  highC: [32, 33, 33, 32, 32, 32, 31, 31, 31, 31, 31, 31]
  lowC: [24, 24, 25, 25, 25, 25, 25, 24, 24, 24, 24, 24]
  rainDays: [6, 6, 10, 14, 14, 11, 12, 14, 17, 19, 16, 10]
transport: { mode: taxi, kmh: 22, accessMinutes: 7, advice: "Walk the old town early or late. Grab cars are cheap, and Rapid Penang buses from Komtar reach the hill and the north coast slowly." }
areas:
  - { name: George Town, at: [5.4175, 100.3365], stay: true, about: "The old port and its shophouse hotels." }
  - { name: Air Itam, at: [5.4040, 100.2760], about: "A market suburb at the foot of the hills." }
  - { name: Waterfall Road, at: [5.4350, 100.3020], about: "Old mansions and gardens north-west of town." }
  - { name: Teluk Bahang, at: [5.4550, 100.2120], about: "A fishing village at the end of the coast road." }
hubs:
  - { name: Penang Airport, is: airport, code: PEN, at: [5.2930, 100.2650], by: taxi, minutes: 35, how: "Take a Grab, or allow over an hour by bus." }
  - { name: George Town ferry terminal, is: port, at: [5.4140, 100.3425], by: walk, minutes: 12, how: "Boats cross from Butterworth's rail and coach stations." }
dishes:
  - { name: char kway teow, for: meal, about: "Flat noodles seared with prawns, cockles and lard." }
  - { name: asam laksa, for: meal, about: "Sour mackerel soup with mint and pineapple." }
  - { name: cendol, for: snack, diets: [vegetarian], about: "Shaved ice with coconut milk, palm sugar and green jelly." }
sights:
  - { name: Armenian Street, aka: [Lebuh Armenian], is: quarter, area: George Town, at: [5.4153, 100.3372], fame: 5, minutes: 75, tags: [art, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true, kids: great,
      why: "Painted children on a real bicycle", about: "Ernest Zacharevic's murals are scattered through the surrounding lanes." }
  - { name: Kek Lok Si, is: temple, area: Air Itam, at: [5.3998, 100.2737], fame: 5, minutes: 110, tags: [religion, architecture, views], setting: mixed, price: 1, hours: "08:30-17:30", effort: moderate,
      why: "A hillside of pagodas and lanterns", about: "Inclined lifts rise to a 30-metre bronze goddess of mercy." }
  - { name: Penang Hill funicular, is: ride, area: Air Itam, at: [5.4085, 100.2773], fame: 5, minutes: 170, tags: [views, nature], setting: outdoor, price: 1, hours: "06:30-21:00", kids: great, book: advised, daylight: true,
      why: "Rainforest walks 700 metres up", about: "Dusky leaf monkeys live around the old hill station." }
  - { name: Khoo Kongsi, is: temple, area: George Town, at: [5.4143, 100.3372], fame: 4, minutes: 45, tags: [architecture, history], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "One family's wildly ornate temple", about: "It hides in a courtyard designed to be defended." }
  - { name: Pinang Peranakan Mansion, is: museum, area: George Town, at: [5.4178, 100.3411], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "09:30-17:00",
      why: "Beaded slippers and Scottish ironwork", about: "A tin magnate's green house is crammed with Straits Chinese finery." }
  - { name: Blue Mansion, aka: [Cheong Fatt Tze Mansion], is: museum, area: George Town, at: [5.4214, 100.3349], fame: 4, minutes: 55, tags: [architecture, history], setting: indoor, price: 1, hours: "11:00-17:00", book: advised,
      why: "Indigo walls planned by feng shui", about: "The merchant kept it for his favourite, seventh wife." }
  - { name: Chew Jetty, aka: [Clan Jetties], is: quarter, area: George Town, at: [5.4125, 100.3398], fame: 4, minutes: 35, tags: [local-life, history], setting: outdoor, price: 0, hours: "09:00-20:00", best: sunset,
      why: "A plank street over the mud", about: "Dockers of one surname built these stilt houses." }
  - { name: Little India, is: quarter, area: George Town, at: [5.4172, 100.3390], fame: 3, minutes: 45, tags: [local-life, religion, food], setting: outdoor, price: 0, hours: "09:00-21:30",
      why: "Garlands, samosas and film songs", about: "The Kapitan Keling Mosque and a Chinese temple stand at its edge." }
  - { name: Chulia Street hawkers, is: market, area: George Town, at: [5.4182, 100.3362], fame: 3, minutes: 50, tags: [food, nightlife], setting: outdoor, price: 0, hours: "Mo-Sa 18:00-23:00", best: evening,
      why: "Wonton noodles at the kerbside", about: "The bars of Love Lane are round the corner." }
  - { name: Penang National Park, is: hike, area: Teluk Bahang, at: [5.4598, 100.2058], fame: 3, minutes: 210, tags: [nature, beach], setting: outdoor, price: 2, hours: "08:00-16:30", effort: hard,
      why: "A jungle trail to a turtle beach", about: "Register at the gate and book a boat back from Pantai Kerachut." }
  - { name: Entopia, is: zoo, area: Teluk Bahang, at: [5.4475, 100.2150], fame: 3, minutes: 110, tags: [animals, science], setting: mixed, price: 2, hours: "Th-Tu 09:00-17:00", kids: great,
      why: "Thousands of butterflies loose", about: "A netted garden with two floors on insects." }
  - { name: Penang Botanic Gardens, is: garden, area: Waterfall Road, at: [5.4378, 100.2907], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "07:00-19:00",
      why: "Cannonball trees and bold macaques", about: "An old granite quarry planted in 1884." }
eateries:
  - { name: Tek Sen, area: George Town, at: [5.4173, 100.3360], cuisine: [chinese], price: 2, serves: [lunch, dinner], hours: "We-Mo 12:00-14:00,18:00-20:30", why: "Double-roasted pork since 1965" }
  - { name: Hameediyah, area: George Town, at: [5.4186, 100.3326], cuisine: [malaysian, indian], price: 1, serves: [lunch, dinner], diets: [halal], hours: "10:30-22:00; Fr 15:00-22:00", why: "Nasi kandar and murtabak from 1907" }
  - { name: Auntie Gaik Lean's, area: George Town, at: [5.4190, 100.3398], cuisine: [peranakan], price: 3, serves: [lunch, dinner], hours: "We-Su 12:00-14:30,18:00-21:00", book: required, why: "Nyonya family recipes" }
  - { name: Woodlands, area: George Town, at: [5.4178, 100.3403], cuisine: [indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-21:30", why: "Dosas and thalis on Penang Street" }
