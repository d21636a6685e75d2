name: Wellington
aka: [Te Whanganui-a-Tara, Pōneke]
depth: short
country: NZ
region: oceania
timeZone: Pacific/Auckland
at: [-41.2905, 174.7770]
categories: [city]
tagline: Coffee, film props and a stiff wind
expect: >-
  New Zealand's capital is squeezed between steep green hills and a round harbour, so nearly everything is a walk away.
  It has the national museum, a valley of rare birds and very good coffee and beer. Gales are routine, and several civic buildings are closed for earthquake strengthening.
highlights: [A day inside Te Papa, The red cable car, Wild kākā at Zealandia]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [2, 3]
climate:
  highC: [20, 21, 19, 17, 15, 13, 12, 12, 14, 15, 17, 19]
  lowC: [14, 14, 13, 11, 9, 7, 7, 7, 8, 9, 11, 13]
  rainDays: [7, 7, 8, 9, 11, 13, 13, 13, 11, 11, 9, 9]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 10, advice: "The flat centre is two kilometres long. Metlink buses take a Snapper card, and a free shuttle serves Zealandia." }
areas:
  - { name: Te Aro, at: [-41.2925, 174.7790], stay: true, about: "Cafés and theatres behind the waterfront." }
  - { name: Thorndon, at: [-41.2800, 174.7760], stay: true, about: "The government end of town." }
  - { name: Kelburn, at: [-41.2870, 174.7620], about: "The hill suburb at the top of the cable car." }
  - { name: Miramar, at: [-41.3065, 174.8240], about: "The film-makers' peninsula." }
hubs:
  - { name: Wellington Airport, is: airport, code: WLG, at: [-41.3290, 174.8120], by: bus, minutes: 30, how: "The Airport Express runs through the centre to the station." }
  - { name: Wellington station, is: station, at: [-41.2790, 174.7805], by: walk, minutes: 18, how: "The Bluebridge ferry docks opposite; the Interislander is further north." }
dishes:
  - { name: a flat white, for: drink, diets: [vegetarian], about: "A double shot under thin, smooth milk." }
  - { name: a cheese scone, for: snack, diets: [vegetarian], about: "Served warm with butter, and argued over by civil servants." }
  - { name: whitebait fritters, for: meal, about: "Tiny spring fish barely held together with egg." }
sights:
  - { name: Te Papa, aka: [Museum of New Zealand Te Papa Tongarewa], is: museum, area: Te Aro, at: [-41.2905, 174.7821], fame: 5, minutes: 190, tags: [history, art, science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "The whole country under one roof", about: "A colossal squid, a modern marae and giant figures of Gallipoli." }
  - { name: Wellington Cable Car, is: ride, area: Thorndon, at: [-41.2843, 174.7745], fame: 5, minutes: 40, tags: [views, history], setting: mixed, price: 1, hours: "08:30-19:00", kids: great,
      why: "Five minutes up from Lambton Quay", about: "The funicular has served the hill since 1902." }
  - { name: Zealandia, is: nature, area: Kelburn, at: [-41.2902, 174.7535], fame: 5, minutes: 170, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "Takahē and tuatara living wild", about: "A fence keeps every rat and stoat out of this forested valley." }
  - { name: Wētā Workshop, is: activity, area: Miramar, at: [-41.3064, 174.8240], fame: 4, minutes: 110, tags: [art, science], setting: indoor, price: 3, hours: "09:00-17:30", book: required, kids: great,
      why: "Handle the armour of Middle-earth", about: "Staff show how film props and creatures are made." }
  - { name: Mount Victoria Lookout, is: viewpoint, area: Te Aro, at: [-41.2961, 174.7943], fame: 4, minutes: 55, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Harbour, runway and Cook Strait", about: "Walk up through the pines or take bus 20." }
  - { name: Wellington Botanic Garden, is: garden, area: Kelburn, at: [-41.2830, 174.7665], fame: 4, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Ferns and roses, downhill all the way", about: "A marked path descends from the cable car towards Parliament." }
  - { name: Cuba Street, is: quarter, area: Te Aro, at: [-41.2935, 174.7755], fame: 4, minutes: 70, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Craft beer and a fountain that misses", about: "Record shops and bars occupy Edwardian buildings." }
  - { name: Parliament and the Beehive, aka: [Beehive], is: landmark, area: Thorndon, at: [-41.2784, 174.7767], fame: 3, minutes: 75, tags: [history, architecture], setting: indoor, price: 0, hours: "10:00-16:00; Dec 26-Jan 2,Feb 6 off", book: advised, kids: dull,
      why: "A free tour of the debating chamber", about: "The old building rests on rubber bearings against earthquakes." }
  - { name: Old St Paul's, is: church, area: Thorndon, at: [-41.2764, 174.7803], fame: 3, minutes: 30, tags: [architecture], setting: indoor, price: 0, hours: "10:00-16:00",
      why: "Gothic arches all in native timber", about: "The 1866 interior glows like an upturned hull." }
  - { name: Oriental Bay, is: beach, area: Te Aro, at: [-41.2912, 174.7935], fame: 3, minutes: 55, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Boat sheds and a bracing dip", about: "The waterfront promenade ends at this small beach." }
  - { name: Harbourside Market, is: market, area: Te Aro, at: [-41.2912, 174.7840], fame: 3, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "Su 07:30-13:00", best: morning,
      why: "Sunday roti and vegetables by the crate", about: "Growers and food vans take over a car park beside Te Papa." }
eateries:
  - { name: Fidel's, area: Te Aro, at: [-41.2965, 174.7738], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "09:00-15:00", why: "Cuba Street's scruffy brunch fixture" }
  - { name: Ortega Fish Shack, area: Te Aro, at: [-41.2942, 174.7850], cuisine: [seafood], price: 3, serves: [dinner], hours: "Tu-Sa 17:30-22:00", book: advised, why: "The day's catch in a tiled bistro" }
  - { name: Floriditas, area: Te Aro, at: [-41.2942, 174.7752], cuisine: [bistro], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-15:00; Tu-Sa 08:00-21:00", why: "Cheese scones by day, wine by night" }
  - { name: Little Penang, area: Thorndon, at: [-41.2800, 174.7750], cuisine: [malaysian], price: 1, serves: [lunch, dinner], hours: "Mo-Fr 11:00-15:00,17:00-20:30", why: "Hawker plates on The Terrace" }
