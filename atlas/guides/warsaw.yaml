name: Warsaw
aka: [Warszawa, Varsovie, Warschau]
depth: short
country: PL
region: europe
timeZone: Europe/Warsaw
at: [52.2370, 21.0150]
categories: [city]
tagline: The capital that rebuilt itself
expect: >-
  Warsaw was razed in 1944, and today a reconstructed old town, Stalinist avenues and glass towers stand side by side.
  Its history museums are long and absorbing, and its parks and food are better than visitors expect. Distances are large, and Tuesday is as common a closing day as Monday.
highlights: [An old town rebuilt from paintings, Summer Chopin recitals in Łazienki, Pierogi at a milk bar]
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 4]
climate:
  highC: [1, 3, 7, 15, 20, 23, 25, 25, 19, 13, 7, 2]
  lowC: [-4, -3, -1, 4, 9, 12, 15, 14, 9, 5, 1, -2]
  rainDays: [8, 8, 8, 7, 9, 9, 9, 8, 7, 7, 8, 9]
closingDays: Jan 1,Nov 1,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 19, accessMinutes: 10, advice: "Timed tickets cover trams, buses and both metro lines. Machines on board take cards, and bus 180 links the old town with Łazienki and Wilanów." }
areas:
  - { name: Old Town, aka: [Stare Miasto], at: [52.2490, 21.0120], stay: true, about: "The rebuilt walled town on a bluff above the Vistula." }
  - { name: Śródmieście, at: [52.2330, 21.0130], stay: true, about: "The modern centre and the Royal Route." }
  - { name: Muranów and Wola, at: [52.2410, 20.9880], about: "Estates and towers on the ground of the wartime ghetto." }
  - { name: Łazienki, at: [52.2150, 21.0330], about: "Embassies around the royal park." }
  - { name: Wilanów, at: [52.1652, 21.0900], about: "A palace suburb ten kilometres south." }
hubs:
  - { name: Warsaw Chopin Airport, is: airport, code: WAW, at: [52.1705, 20.9730], by: train, minutes: 40, how: "S2 and S3 trains and bus 175 all take an ordinary city ticket." }
  - { name: Warszawa Centralna, is: station, at: [52.2288, 21.0032], by: bus, minutes: 15, how: "Buses and trams stop on the avenue above the platforms." }
dishes:
  - { name: pierogi, for: meal, about: "Boiled dumplings of meat, cabbage, or curd and potato." }
  - { name: żurek, for: meal, about: "Sour rye soup with white sausage and egg." }
  - { name: a pączek, for: snack, about: "A glazed doughnut filled with rose jam." }
sights:
  - { name: Old Town Market Square, aka: [Rynek Starego Miasta], is: quarter, area: Old Town, at: [52.2498, 21.0122], fame: 5, minutes: 75, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Four centuries old, built in the 1950s", about: "Painted houses surround the city's mermaid, with the brick barbican a street away." }
  - { name: Łazienki Park, aka: [Łazienki Królewskie], is: park, area: Łazienki, at: [52.2148, 21.0300], fame: 5, minutes: 120, tags: [nature, architecture, music], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great,
      why: "Peacocks and a palace on a lake", about: "The last king's summer grounds, with free Sunday recitals at Chopin's statue in summer." }
  - { name: Warsaw Rising Museum, aka: [Warsaw Uprising Museum], is: museum, area: Muranów and Wola, at: [52.2323, 20.9810], fame: 5, minutes: 135, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "The 63 days of 1944", about: "Film, voices and a replica sewer in a former tram power station." }
  - { name: POLIN Museum, aka: [Museum of the History of Polish Jews], is: museum, area: Muranów and Wola, at: [52.2495, 20.9933], fame: 4, minutes: 170, tags: [history, religion], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00",
      why: "A thousand years of Jewish Poland", about: "It faces the Ghetto Heroes monument and holds a painted synagogue roof." }
  - { name: Royal Castle, aka: [Zamek Królewski], is: palace, area: Old Town, at: [52.2479, 21.0148], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Gilded rooms and two Rembrandts", about: "Bellotto's street views, which guided the rebuilding of the city, hang here." }
  - { name: Palace of Culture and Science, is: viewpoint, area: Śródmieście, at: [52.2318, 21.0065], fame: 4, minutes: 50, tags: [views, architecture], setting: mixed, price: 1, hours: "10:00-20:00", best: sunset,
      why: "The 30th floor of Stalin's gift", about: "A terrace runs round the Soviet skyscraper of 1955." }
  - { name: Krakowskie Przedmieście, aka: [Royal Route], is: quarter, area: Śródmieście, at: [52.2420, 21.0155], fame: 4, minutes: 50, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Palaces, and Chopin's heart in a pillar", about: "The processional street passes the president's house and Holy Cross Church." }
  - { name: Wilanów Palace, is: palace, area: Wilanów, at: [52.1652, 21.0900], fame: 4, minutes: 135, tags: [history, art, nature], setting: mixed, price: 2, hours: "Feb-Dec 15 We-Mo 10:00-16:00",
      why: "A baroque villa that escaped the war", about: "Jan Sobieski's yellow country house has terraced gardens by a lake." }
  - { name: Copernicus Science Centre, is: museum, area: Śródmieście, at: [52.2419, 21.0287], fame: 3, minutes: 180, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 09:00-18:00", kids: great, book: advised,
      why: "Hundreds of experiments to try", about: "Two floors of levers, water and light on the riverbank." }
  - { name: National Museum in Warsaw, is: gallery, area: Śródmieście, at: [52.2317, 21.0247], fame: 3, minutes: 120, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Nubian frescoes and a giant battle", about: "Matejko's Grunwald and the wall paintings rescued from Faras." }
  - { name: University Library roof garden, is: garden, area: Śródmieście, at: [52.2428, 21.0250], fame: 3, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "Apr-Oct 08:00-18:00", kids: great,
      why: "Paths and arbours on top of the books", about: "Footbridges cross a planted roof with a view of the river." }
  - { name: Vistula Boulevards, is: nightlife, area: Śródmieście, at: [52.2400, 21.0315], fame: 3, minutes: 60, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "River steps and barge bars", about: "A lit promenade facing the wild far bank, liveliest from May to September." }
eateries:
  - { name: Bar Bambino, area: Śródmieście, at: [52.2272, 21.0187], cuisine: [polish], price: 1, serves: [lunch], diets: [vegetarian], hours: "Mo-Fr 09:00-19:00; Sa,Su 09:00-17:00", why: "A milk bar serving since 1959" }
  - { name: U Fukiera, area: Old Town, at: [52.2496, 21.0116], cuisine: [polish], price: 4, serves: [lunch, dinner], hours: "12:00-23:00", book: advised, why: "Duck among candles and flowers" }
  - { name: Zapiecek Świętojańska, area: Old Town, at: [52.2486, 21.0131], cuisine: [polish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great, why: "Pierogi boiled or from the pan" }
  - { name: Vege Miasto, area: Muranów and Wola, at: [52.2455, 21.0030], cuisine: [vegan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Su 12:00-20:00", why: "Polish home dishes without the meat" }
