name: Dar es Salaam
aka: [Dar]
depth: short
country: TZ
region: africa
timeZone: Africa/Dar_es_Salaam
at: [-6.8150, 39.2890]
categories: [city]
tagline: A Swahili port with islands offshore
expect: >-
  Tanzania's biggest city mixes German offices, Indian shop-houses and glass towers around a harbour, and most visitors pass through for Zanzibar.
  It is hot, humid and jammed. Bags are snatched from passing vehicles, malaria is present, and political unrest in 2025 makes current advice worth reading.
highlights: [The morning fish auction, A boat to Bongoyo Island, Skewers from a pavement grill]
bestMonths: [1, 2, 6, 7, 8, 9, 10]
nights: [1, 3]
climate:
  highC: [32, 33, 32, 31, 30, 30, 29, 30, 31, 31, 32, 32]
  lowC: [24, 24, 23, 23, 22, 20, 19, 19, 19, 20, 22, 23]
  rainDays: [6, 4, 11, 17, 12, 4, 4, 3, 3, 5, 8, 9]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 18, accessMinutes: 8, advice: "Order cars or three-wheeled bajaji through Bolt, and never accept a lift arranged by a friendly stranger." }
areas:
  - { name: City Centre, at: [-6.8160, 39.2880], stay: true, about: "The harbour front and the Indian quarter." }
  - { name: Msasani, aka: [Oyster Bay], at: [-6.7600, 39.2780], stay: true, about: "A breezy peninsula of embassies and restaurants." }
  - { name: Mwenge, at: [-6.7730, 39.2360], about: "Suburbs along the Bagamoyo road." }
  - { name: Kunduchi, at: [-6.6850, 39.2250], about: "Beach hotels north of the city." }
hubs:
  - { name: Julius Nyerere Airport, is: airport, code: DAR, at: [-6.8730, 39.2060], by: taxi, minutes: 45, how: "Fares are posted at the official rank; allow double the time at rush hour." }
  - { name: Zanzibar ferry terminal, is: port, at: [-6.8200, 39.2885], by: walk, minutes: 10, how: "Buy only at the ferry company's own office, whatever the touts say." }
dishes:
  - { name: mishkaki, for: meal, about: "Small marinated beef skewers with tamarind sauce." }
  - { name: chipsi mayai, for: meal, diets: [vegetarian], about: "Chips set in an omelette." }
  - { name: madafu, for: drink, diets: [vegetarian, vegan], about: "A young coconut opened with a machete." }
sights:
  - { name: Bongoyo Island boat, is: boat, area: Msasani, at: [-6.7525, 39.2725], fame: 5, minutes: 330, tags: [beach, nature], setting: outdoor, price: 3, hours: "09:15-15:00", kids: great,
      why: "A sand spit half an hour from town", about: "Launches leave the Slipway for an uninhabited reserve with thatched shades and grilled fish." }
  - { name: National Museum of Tanzania, is: museum, area: City Centre, at: [-6.8133, 39.2940], fame: 5, minutes: 90, tags: [history, science], setting: indoor, price: 1, hours: "09:30-17:30",
      why: "Human origins from Olduvai Gorge", about: "Other rooms hold finds from Kilwa and President Nyerere's cars." }
  - { name: Kivukoni Fish Market, is: market, area: City Centre, at: [-6.8180, 39.2995], fame: 4, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "06:30-15:00", best: morning,
      why: "Kingfish auctioned off the boats", about: "Wear closed shoes and ask before raising a camera." }
  - { name: Village Museum, aka: [Makumbusho], is: museum, area: Mwenge, at: [-6.7765, 39.2470], fame: 4, minutes: 80, tags: [history, architecture, music], setting: outdoor, price: 1, hours: "09:30-17:30", kids: great,
      why: "Step into homes from across Tanzania", about: "Drummers and dancers perform among the huts for an extra fee." }
  - { name: Kariakoo, is: market, area: City Centre, at: [-6.8195, 39.2745], fame: 4, minutes: 70, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-17:00", effort: moderate,
      why: "Block upon block of kangas and spice", about: "Traders from six countries stock up here; take a guide and no valuables." }
  - { name: Mbudya Island boat, is: boat, area: Kunduchi, at: [-6.6850, 39.2250], fame: 4, minutes: 270, tags: [beach], setting: outdoor, price: 3, hours: "09:00-17:00",
      why: "The clearest swimming near the city", about: "Open boats cross from the hotel beach in about twenty minutes." }
  - { name: Tingatinga Arts Cooperative, is: gallery, area: Msasani, at: [-6.7700, 39.2730], fame: 3, minutes: 40, tags: [art, shopping], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "Leopards in bicycle enamel", about: "Dozens of painters carry on the style their founder began in 1968." }
  - { name: Azania Front Lutheran Church, is: church, area: City Centre, at: [-6.8172, 39.2913], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-16:00",
      why: "Bavaria beside the Indian Ocean", about: "German missionaries gave its windows little tiled awnings." }
  - { name: Kisutu temple street, is: quarter, area: City Centre, at: [-6.8150, 39.2830], fame: 2, minutes: 40, tags: [religion, food], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Hindu shrines and Gujarati sweets", about: "Balconied blocks from the 1930s carry their owners' names." }
  - { name: The Slipway, is: viewpoint, area: Msasani, at: [-6.7525, 39.2730], fame: 3, minutes: 60, tags: [views, shopping], setting: mixed, price: 0, hours: "09:00-22:00", best: sunset,
      why: "Outriggers against an orange bay", about: "A former boatyard has craft stalls, a bookshop and ice cream." }
  - { name: Coco Beach, is: beach, area: Msasani, at: [-6.7680, 39.2840], fame: 3, minutes: 50, tags: [local-life, food], setting: outdoor, price: 0, hours: "10:00-18:00", best: afternoon,
      why: "Fried cassava with the weekend crowd", about: "Stay by the stalls, since the empty stretches see muggings." }
eateries:
  - { name: Chapan Bhog, area: City Centre, at: [-6.8148, 39.2832], cuisine: [indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-21:00", why: "Thalis and dosas among the temples" }
  - { name: Mamboz Corner BBQ, area: City Centre, at: [-6.8160, 39.2825], cuisine: [grill], price: 1, serves: [dinner], diets: [halal], hours: "We-Mo 18:30-22:30", why: "Gajjar chicken on the pavement" }
  - { name: The Waterfront, area: Msasani, at: [-6.7522, 39.2725], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", why: "Calamari at the edge of the bay" }
  - { name: Chef's Pride, area: City Centre, at: [-6.8165, 39.2830], cuisine: [swahili], price: 1, serves: [breakfast, lunch], diets: [halal], hours: "08:00-20:00", why: "Biryani and coconut fish" }
