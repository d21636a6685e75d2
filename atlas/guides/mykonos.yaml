name: Mykonos
aka: [Mikonos, Mykonos Town]
depth: short
country: GR
region: europe
timeZone: Europe/Athens
at: [37.4455, 25.3285]
categories: [beach]
rhythm: beach
tagline: White lanes, wind and beach parties
expect: >-
  A bare granite island with a whitewashed maze of a town, sandy southern bays and parties that last until morning.
  It is the dearest place in Greece, so ask the price of sunbeds and seafood first. The north wind blows hard in July and August, and most of it closes from November to April.
highlights: [Sunset spray at Little Venice, The ruined city of Delos, The lanes at eight in the morning]
bestMonths: [5, 6, 9]
nights: [3, 4]
climate:
  highC: [14, 14, 16, 19, 22, 26, 28, 28, 25, 22, 19, 16]
  lowC: [10, 10, 11, 13, 17, 21, 23, 23, 21, 18, 14, 11]
  rainDays: [9, 8, 6, 3, 2, 0, 0, 0, 1, 3, 6, 9]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 28, accessMinutes: 12, advice: "The town is car-free. Summer buses run from Fabrika to the southern beaches; taxis are very scarce, so hire a small car for the rest." }
areas:
  - { name: Chora, at: [37.4455, 25.3285], stay: true, about: "The harbour town, loud at night near the centre." }
  - { name: South Coast, at: [37.4150, 25.3500], stay: true, about: "Sheltered beaches lined with hotels and clubs." }
  - { name: Ano Mera, at: [37.4480, 25.3920], about: "The only inland village." }
  - { name: North Coast, at: [37.4850, 25.3400], about: "The windy, emptier side." }
hubs:
  - { name: Mykonos Airport, is: airport, code: JMK, at: [37.4350, 25.3440], by: taxi, minutes: 15, how: "Arrange a hotel transfer, as the taxi queue can be long." }
  - { name: New Port, aka: [Tourlos], is: port, at: [37.4650, 25.3230], by: ferry, minutes: 25, how: "The SeaBus launch shuttles to the old harbour." }
dishes:
  - { name: kopanisti, for: snack, diets: [vegetarian], about: "Peppery soft cheese on a rusk with tomato." }
  - { name: louza, for: snack, about: "Spiced pork loin dried in the north wind." }
  - { name: grilled octopus, for: meal, about: "Sun-dried, charred and dressed with vinegar." }
sights:
  - { name: Little Venice, is: quarter, area: Chora, at: [37.4460, 25.3258], fame: 5, minutes: 60, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Balconies hanging over the waves", about: "Sea captains' houses, now cocktail bars, face due west." }
  - { name: Mykonos windmills, aka: [Kato Mili], is: landmark, area: Chora, at: [37.4440, 25.3258], fame: 5, minutes: 25, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A row of thatched mills on a knoll", about: "They once ground grain for ships' biscuit." }
  - { name: Delos boat trip, is: boat, area: Chora, at: [37.4478, 25.3258], fame: 5, minutes: 240, tags: [history, art], setting: outdoor, price: 3, hours: "Apr-Oct 10:00-14:00; May 1 off", best: morning, effort: moderate, book: advised,
      why: "Apollo's island of lions and mosaics", about: "A half-hour crossing reaches a whole ruined city with no shade.", tip: "Site entry is paid on top of the fare, and strong wind cancels sailings." }
  - { name: Panagia Paraportiani, is: church, area: Chora, at: [37.4471, 25.3257], fame: 4, minutes: 15, tags: [architecture, religion], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Five chapels melted into one", about: "Centuries of limewash have rounded it into a sculpture, seen from outside." }
  - { name: Matoyianni Street, is: quarter, area: Chora, at: [37.4455, 25.3290], fame: 4, minutes: 70, tags: [shopping, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Shops and people-watching past midnight", about: "The main thread through a tangle of white-jointed paving." }
  - { name: Paradise Beach, is: beach, area: South Coast, at: [37.4100, 25.3565], fame: 4, minutes: 180, tags: [beach, nightlife], setting: outdoor, price: 0, hours: "May-Sep 10:00-22:00", best: afternoon, kids: no,
      why: "Dancing on the sand from four o'clock", about: "The island's original party beach." }
  - { name: Ornos Beach, is: beach, area: South Coast, at: [37.4228, 25.3240], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Calm shallows for small children", about: "A sheltered bay with tavernas and water taxis along the coast." }
  - { name: Elia Beach, is: beach, area: South Coast, at: [37.4225, 25.3900], fame: 3, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "The longest of the southern sands", about: "Its western end is popular with gay visitors and nudists." }
  - { name: Agios Sostis Beach, is: beach, area: North Coast, at: [37.4855, 25.3600], fame: 3, minutes: 140, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "No sunbeds and no music", about: "An undeveloped bay for days when the wind drops." }
  - { name: Panagia Tourliani Monastery, is: church, area: Ano Mera, at: [37.4473, 25.3920], fame: 3, minutes: 35, tags: [religion, art], setting: indoor, price: 1, hours: "Apr-Oct 10:00-13:00,15:30-18:00",
      why: "A gilded screen carved in Florence", about: "The island's patron icon is kept behind a marble bell tower." }
  - { name: Armenistis Lighthouse, is: viewpoint, area: North Coast, at: [37.4895, 25.3135], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "The strait to Tinos from a bare cliff", about: "A narrow road ends at a light built in 1891." }
  - { name: Aegean Maritime Museum, is: museum, area: Chora, at: [37.4443, 25.3287], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "Apr-Oct 10:30-13:00,18:30-21:00", kids: great,
      why: "A lighthouse lantern in the garden", about: "Ship models and charts in a captain's house." }
eateries:
  - { name: Kiki's Tavern, area: North Coast, at: [37.4868, 25.3608], cuisine: [greek, grill], price: 3, serves: [lunch], diets: [vegetarian], hours: "May-Oct 10 12:30-18:00", why: "Charcoal chops and salads, after a wait" }
  - { name: Niko's Taverna, area: Chora, at: [37.4468, 25.3265], cuisine: [greek], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 12:00-23:30", why: "Moussaka and fish since 1976" }
  - { name: Sakis Grill House, area: Chora, at: [37.4452, 25.3293], cuisine: [greek, street-food], price: 1, serves: [lunch, dinner], hours: "12:00-24:00", why: "Gyros at something like mainland prices" }
  - { name: Gioras Wood Bakery, area: Chora, at: [37.4440, 25.3283], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Apr-Oct 08:00-15:00", why: "Spinach pies in a centuries-old cellar" }
