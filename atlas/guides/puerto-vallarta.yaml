name: Puerto Vallarta
aka: [Vallarta]
depth: short
country: MX
region: latin-america
timeZone: America/Mexico_City
at: [20.6035, -105.2365]
categories: [beach]
rhythm: beach
tagline: A cobbled town on a bay of whales
expect: >-
  Forested mountains come down to Banderas Bay behind a working town of tiled roofs, with Mexico's best-known gay quarter south of the river.
  The finest coves are reached by water taxi. Summer is sticky and stormy. Cartel violence in Jalisco has at times blocked roads, so check official advice.
highlights: [Sunset along the Malecón, Humpback whales in winter, A water taxi to Yelapa]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [4, 6]
climate:
  highC: [27, 27, 28, 29, 31, 32, 33, 33, 33, 32, 30, 28]
  lowC: [17, 17, 17, 18, 21, 24, 24, 24, 24, 23, 20, 18]
  rainDays: [2, 1, 1, 0, 1, 10, 16, 17, 16, 6, 2, 2]
transport: { mode: taxi, kmh: 26, accessMinutes: 7, advice: "Taxis charge by zone, so ask first. Cheap buses for Mismaloya and Boca leave from Constitución and Basilio Badillo and take coins." }
areas:
  - { name: Zona Romántica, at: [20.6020, -105.2365], stay: true, about: "Restaurants and bars south of the Cuale river." }
  - { name: Centro, at: [20.6100, -105.2335], stay: true, about: "The seafront and the steep lanes behind it." }
  - { name: South Shore, at: [20.5250, -105.2950], about: "Coves and jungle along the winding coast road." }
hubs:
  - { name: Puerto Vallarta Airport, is: airport, code: PVR, at: [20.6780, -105.2490], by: taxi, minutes: 30, how: "Walk past the timeshare desks to the official taxi counter." }
dishes:
  - { name: pescado zarandeado, for: meal, about: "A whole snapper split, brushed with chilli and turned over embers." }
  - { name: aguachile, for: meal, about: "Raw prawns in lime with cucumber and a lot of green chilli." }
  - { name: raicilla, for: drink, about: "The agave spirit of the hills behind town." }
sights:
  - { name: The Malecón, is: quarter, area: Centro, at: [20.6110, -105.2345], fame: 5, minutes: 75, tags: [art, views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Odd bronzes along the sea wall", about: "Pole flyers, sand sculptors and snack carts work this car-free promenade." }
  - { name: Los Muertos Beach, aka: [Playa Los Muertos], is: beach, area: Zona Romántica, at: [20.5995, -105.2390], fame: 5, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Loungers beside a sail-shaped pier", about: "The town's busiest sand has table service and a steady file of vendors." }
  - { name: Church of Our Lady of Guadalupe, is: church, area: Centro, at: [20.6083, -105.2347], fame: 4, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-20:00",
      why: "A brick tower wearing a crown", about: "Candlelit processions arrive nightly for the first twelve days of December." }
  - { name: Vallarta Botanical Garden, aka: [Vallarta Botanical Gardens], is: garden, area: South Shore, at: [20.4660, -105.2920], fame: 4, minutes: 150, tags: [nature], setting: outdoor, price: 2, hours: "Tu-Su 09:00-17:00", effort: moderate,
      why: "Orchids, vanilla and a river swim", about: "Trails drop from hummingbird feeders to boulder pools.", tip: "The biting flies are persistent, so wear repellent." }
  - { name: Whale watching, is: boat, area: Zona Romántica, at: [20.6000, -105.2398], fame: 4, minutes: 210, tags: [animals, nature], setting: outdoor, price: 4, hours: "Dec 15-Mar 20 08:30-12:15", book: required, kids: great,
      why: "Humpbacks with their new calves", about: "Licensed boats search the bay where the whales spend the winter.", tip: "Confirm the dock, as many boats use the marina north of town." }
  - { name: Yelapa by water taxi, is: boat, area: Zona Romántica, at: [20.6000, -105.2398], fame: 4, minutes: 360, tags: [beach, nature], setting: outdoor, price: 3, hours: "09:45-16:00", effort: moderate,
      why: "A fishing village with a waterfall", about: "The open boat takes 45 bumpy minutes and may land you in the shallows." }
  - { name: Los Arcos snorkelling, is: boat, area: South Shore, at: [20.5325, -105.2915], fame: 4, minutes: 120, tags: [nature, animals], setting: outdoor, price: 3, hours: "09:00-16:00", best: morning, kids: great,
      why: "Angelfish under granite arches", about: "Boatmen on Mismaloya beach run out to the protected islets in ten minutes." }
  - { name: Cerro de la Cruz lookout, is: viewpoint, area: Centro, at: [20.6098, -105.2292], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: hard,
      why: "The whole bay, earned by stairs", about: "Calle Abasolo turns into steps that end at a platform among radio masts." }
  - { name: Isla Cuale, is: park, area: Zona Romántica, at: [20.6057, -105.2350], fame: 3, minutes: 40, tags: [nature, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Iguanas and swaying footbridges", about: "Craft stalls and a statue of John Huston sit under fig trees in mid-river." }
  - { name: Río Cuale Market, is: market, area: Centro, at: [20.6064, -105.2343], fame: 2, minutes: 35, tags: [shopping, food], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00", best: morning,
      why: "Beadwork below, home cooking above", about: "Haggling is expected for the silver, sandals and blankets." }
  - { name: Olas Altas bars, is: nightlife, area: Zona Romántica, at: [20.6012, -105.2378], fame: 3, minutes: 100, tags: [nightlife, music], setting: mixed, price: 0, hours: "19:00-02:00", best: evening, kids: no,
      why: "Piano bars and drag cabaret", about: "The night starts on this street and moves to the clubs of Lázaro Cárdenas." }
eateries:
  - { name: Pancho's Takos, area: Zona Romántica, at: [20.6023, -105.2372], cuisine: [mexican], price: 1, serves: [dinner], hours: "Mo-Sa 16:00-24:00", why: "Pastor off the spit, after a wait" }
  - { name: La Palapa, area: Zona Romántica, at: [20.5990, -105.2387], cuisine: [seafood, mexican], price: 3, serves: [breakfast, lunch, dinner], hours: "09:00-22:30", why: "Tables on the sand since the 1950s" }
  - { name: Café des Artistes, area: Centro, at: [20.6125, -105.2313], cuisine: [french, mexican], price: 4, serves: [dinner], diets: [vegetarian], hours: "18:00-23:00", book: advised, kids: dull, why: "A long dinner in a terraced garden" }
  - { name: Joe Jack's Fish Shack, area: Zona Romántica, at: [20.6025, -105.2363], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Fried snapper on a small roof" }
