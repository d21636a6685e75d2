name: Helsinki
aka: [Helsingfors]
depth: short
country: FI
region: europe
timeZone: Europe/Helsinki
at: [60.1685, 24.9440]
categories: [city]
tagline: Granite, saunas and island ferries
expect: >-
  Helsinki is a calm, low city on a rocky shore, known more for its buildings, design and saunas than for any single sight.
  Summer evenings hardly end, while November to March is dark and icy. Prices are high, so do as locals do and make the weekday set lunch your main meal.
highlights: [The ferry to Suomenlinna, Sauna and a dip in the Baltic, A church blasted out of bedrock]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [-1, -1, 2, 8, 15, 19, 22, 21, 16, 9, 4, 1]
  lowC: [-6, -6, -4, 1, 6, 11, 14, 14, 9, 4, 0, -3]
  rainDays: [11, 9, 7, 7, 6, 8, 8, 9, 9, 11, 11, 12]
closingDays: Dec 24,Dec 25 off
transport: { mode: tram, kmh: 15, accessMinutes: 9, advice: "HSL tickets, by app or bank card, cover trams, the metro and the Suomenlinna ferry. The airport needs zones ABC.", links: [[Centre, Suomenlinna, ferry, 35], [Töölö, Suomenlinna, ferry, 55], [Punavuori, Suomenlinna, ferry, 50]] }
areas:
  - { name: Centre, aka: [Kluuvi], at: [60.1695, 24.9470], stay: true, about: "From the railway station down the Esplanade to the harbour." }
  - { name: Töölö, at: [60.1780, 24.9200], about: "Brick apartment blocks and shoreline parks to the north-west." }
  - { name: Punavuori, at: [60.1600, 24.9380], stay: true, about: "Design shops and cafés on the way to the southern shore." }
  - { name: Suomenlinna, at: [60.1460, 24.9870], about: "Fortified islands at the harbour mouth." }
hubs:
  - { name: Helsinki Airport, aka: [Vantaa], is: airport, code: HEL, at: [60.3180, 24.9680], by: train, minutes: 45, how: "Both the I and P trains reach the central station in about half an hour." }
  - { name: Helsinki Central Station, is: station, at: [60.1715, 24.9414], by: walk, minutes: 6, how: "It stands in the middle of town, over the metro." }
  - { name: West Harbour, is: port, at: [60.1497, 24.9140], by: tram, minutes: 25, how: "Trams 7 and 9 meet the Tallinn ferries." }
dishes:
  - { name: salmon soup, for: meal, about: "Salmon and potato in cream and dill, with dark rye bread." }
  - { name: a Karelian pasty, for: snack, diets: [vegetarian], about: "Rice porridge in a thin rye crust, spread with egg butter." }
  - { name: a korvapuusti, for: snack, diets: [vegetarian], about: "A cinnamon and cardamom bun pinched into an ear shape." }
sights:
  - { name: Suomenlinna fortress, aka: [Suomenlinna, Sveaborg], is: castle, area: Suomenlinna, at: [60.1460, 24.9870], fame: 5, minutes: 180, tags: [history, views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: great, effort: moderate,
      why: "Tunnels and cannon on a chain of islands", about: "Sweden began this sea fortress in 1748, and some 800 people live in it.", tip: "Follow the blue signs to the King's Gate, and dress for wind." }
  - { name: Helsinki Cathedral, aka: [Senate Square, Tuomiokirkko], is: church, area: Centre, at: [60.1704, 24.9522], fame: 5, minutes: 35, tags: [architecture, religion], setting: mixed, price: 1, hours: "Mo-Sa 09:00-18:00; Su 12:00-18:00", effort: moderate,
      why: "White domes at the top of the steps", about: "Engel's plain Lutheran church presides over a square built for the tsar." }
  - { name: Rock Church, aka: [Temppeliaukio Church], is: church, area: Töölö, at: [60.1730, 24.9252], fame: 5, minutes: 35, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Raw granite under a copper disc", about: "Quarried into an outcrop in 1969 and lit by a ring of skylights.", tip: "Services and concerts change the hours from week to week." }
  - { name: Market Square and Old Market Hall, aka: [Kauppatori, Vanha kauppahalli], is: market, area: Centre, at: [60.1662, 24.9528], fame: 4, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:00-17:00", best: morning,
      why: "Berries, smoked fish and thieving gulls", about: "Quayside tents stand next to a hall of carved wooden booths from 1889." }
  - { name: Oodi Library, aka: [Helsinki Central Library Oodi], is: landmark, area: Centre, at: [60.1738, 24.9381], fame: 4, minutes: 45, tags: [architecture, local-life], setting: indoor, price: 0, hours: "Mo-Fr 08:00-21:00; Sa,Su 10:00-20:00", kids: great,
      why: "A public living room in curved spruce", about: "Books, sewing machines and a play area face parliament across a square." }
  - { name: Ateneum, is: gallery, area: Centre, at: [60.1701, 24.9441], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Schjerfbeck and the Kalevala painters", about: "The national gallery holds the pictures every Finn knows from school." }
  - { name: Löyly, is: spa, area: Punavuori, at: [60.1519, 24.9303], fame: 4, minutes: 120, tags: [wellness, architecture], setting: mixed, price: 3, hours: "13:00-22:00; Su 13:00-21:00", best: evening, kids: no, book: required,
      why: "Smoke sauna with a ladder into the sea", about: "A mixed public sauna inside a shell of pine slats; swimsuits are worn." }
  - { name: Uspenski Cathedral, is: church, area: Centre, at: [60.1686, 24.9600], fame: 4, minutes: 25, tags: [religion, architecture], setting: indoor, price: 1, hours: "Tu-Fr 10:00-16:00; Sa 10:00-15:00; Su 13:00-15:00",
      why: "Thirteen gold cupolas on red brick", about: "The Orthodox cathedral is the plainest reminder of a century of Russian rule." }
  - { name: Amos Rex, is: gallery, area: Centre, at: [60.1706, 24.9365], fame: 3, minutes: 75, tags: [art, architecture], setting: indoor, price: 2, hours: "Mo,We-Fr 11:00-20:00; Sa,Su 11:00-17:00", kids: great,
      why: "New art under climbable skylights", about: "Underground halls for large installations, shut for a few weeks between shows." }
  - { name: Sibelius Monument, is: landmark, area: Töölö, at: [60.1820, 24.9134], fame: 3, minutes: 25, tags: [art, music], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Six hundred steel pipes among birches", about: "Eila Hiltunen's welded wave honours the composer in a park by the shore." }
  - { name: Seurasaari, is: park, area: Töölö, at: [60.1860, 24.8845], fame: 3, minutes: 100, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Log farms and tame squirrels", about: "A footbridge leads to a forest island whose old buildings open in summer." }
  - { name: Kaivopuisto, is: park, area: Punavuori, at: [60.1560, 24.9560], fame: 2, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Smooth rocks facing the islands", about: "Climb to the little observatory to watch the Stockholm ferries leave." }
eateries:
  - { name: Sea Horse, area: Punavuori, at: [60.1583, 24.9465], cuisine: [finnish], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 12:00-22:00; Sa,Su 15:00-22:00", why: "Heaps of fried herring since the 1930s" }
  - { name: Kappeli, area: Centre, at: [60.1674, 24.9503], cuisine: [finnish], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "Salmon soup in a glass pavilion" }
  - { name: Fazer Café Kluuvikatu, area: Centre, at: [60.1686, 24.9477], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-20:00; Su 10:00-18:00", kids: great, why: "The chocolate maker's café of 1891" }
  - { name: Café Regatta, area: Töölö, at: [60.1801, 24.9117], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-21:00", kids: great, why: "Cinnamon buns in a red shore hut" }
