name: Salzburg
aka: [Salzbourg, Salisburgo]
depth: short
country: AT
region: europe
timeZone: Europe/Vienna
at: [47.8000, 13.0445]
categories: [city]
tagline: Domes, cliffs and a great deal of Mozart
expect: "Prince-archbishops spent their salt revenues on an Italian-looking town wedged between a river and a rock. It is small and trades hard on Mozart and The Sound of Music. Rain is heaviest in summer, when the festival also sends prices soaring, and some old inns take only cash."
highlights: [The fortress above the domes, Trick fountains at Hellbrunn, Stone mugs at the monastery brewery]
bestMonths: [5, 6, 9, 10, 12]
nights: [2, 3]
climate:
  highC: [4, 6, 11, 16, 20, 23, 25, 25, 20, 15, 9, 4]
  lowC: [-4, -3, 1, 4, 9, 12, 14, 14, 10, 6, 1, -2]
  rainDays: [10, 10, 12, 11, 13, 15, 15, 14, 12, 10, 10, 12]
closingDays: Dec 24 off
transport: { mode: bus, kmh: 16, accessMinutes: 10, advice: "Walk the centre. Overnight guests receive a ticket for the trolleybuses and regional transport; bus 25 goes to Hellbrunn." }
areas:
  - { name: Altstadt, aka: [Old Town], at: [47.7985, 13.0450], stay: true, about: "Churches and squares under the Mönchsberg." }
  - { name: Neustadt, at: [47.8045, 13.0440], stay: true, about: "The right bank, towards the station." }
  - { name: Hellbrunn, at: [47.7625, 13.0610], about: "Parkland at the end of a long avenue." }
hubs:
  - { name: Salzburg Hauptbahnhof, is: station, at: [47.8130, 13.0455], by: bus, minutes: 15, how: "Several trolleybus lines run to the river." }
  - { name: Salzburg Airport, is: airport, code: SZG, at: [47.7935, 12.9975], by: bus, minutes: 30, how: "City buses reach the centre or the station in about 20 minutes." }
dishes:
  - { name: Salzburger Nockerl, for: snack, diets: [vegetarian], about: "Three peaks of sweet soufflé, enough for two." }
  - { name: Kasnocken, for: meal, diets: [vegetarian], about: "Little dumplings with strong cheese, served in the pan." }
  - { name: a Bosna, for: snack, about: "Two sausages in toast with onion and curry powder." }
sights:
  - { name: Hohensalzburg Fortress, is: castle, area: Altstadt, at: [47.7955, 13.0470], fame: 5, minutes: 130, tags: [history, views], setting: mixed, price: 2, hours: "09:30-17:00; May-Sep 09:00-19:00", kids: great, effort: moderate,
      why: "A stronghold never taken by force", about: "A funicular rises to Gothic state rooms and a lookout tower." }
  - { name: Mozart's Birthplace, aka: [Mozarts Geburtshaus], is: museum, area: Altstadt, at: [47.8000, 13.0436], fame: 5, minutes: 60, tags: [music, history], setting: indoor, price: 2, hours: "09:00-17:30",
      why: "His child-sized violin", about: "The family rented the third floor of the yellow house for 26 years." }
  - { name: Mirabell Gardens, is: garden, area: Neustadt, at: [47.8048, 13.0420], fame: 5, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-18:00; Apr-Sep 06:00-20:00", kids: great, everyDay: true,
      why: "Parterres aimed at the fortress", about: "The von Trapp children danced round its Pegasus in the film." }
  - { name: Salzburg Cathedral, is: church, area: Altstadt, at: [47.7979, 13.0462], fame: 4, minutes: 35, tags: [religion, architecture], setting: indoor, price: 1, hours: "Mo-Sa 09:00-11:30,12:45-17:00; Su 13:00-17:00",
      why: "Early baroque with Mozart's font", about: "Four organs face one another under the dome." }
  - { name: Getreidegasse, is: quarter, area: Altstadt, at: [47.8003, 13.0420], fame: 4, minutes: 45, tags: [shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A canyon of wrought-iron signs", about: "Courtyard passages cut through to the market on Universitätsplatz." }
  - { name: Hellbrunn Palace, is: palace, area: Hellbrunn, at: [47.7622, 13.0607], fame: 4, minutes: 140, tags: [history, nature], setting: mixed, price: 2, hours: "Apr-Oct 09:30-17:30", kids: great,
      why: "An archbishop's watery practical jokes", about: "Hidden jets have been soaking guests since about 1615." }
  - { name: St Peter's Abbey and cemetery, aka: [Petersfriedhof], is: church, area: Altstadt, at: [47.7968, 13.0450], fame: 4, minutes: 40, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "Iron crosses under cliff chapels", about: "Monks have lived here since 696." }
  - { name: DomQuartier, aka: [Salzburg Residenz], is: palace, area: Altstadt, at: [47.7986, 13.0458], fame: 3, minutes: 105, tags: [art, history], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00",
      why: "State rooms leading to the organ loft", about: "One circuit links palace, picture gallery and cathedral." }
  - { name: Mönchsberg terrace, is: viewpoint, area: Altstadt, at: [47.8005, 13.0385], fame: 3, minutes: 50, tags: [views, nature], setting: outdoor, price: 1, hours: "08:00-19:00", best: sunset,
      why: "The view with the fortress in it", about: "A lift inside the rock reaches woodland paths and the modern art museum." }
  - { name: Haus der Natur, is: museum, area: Altstadt, at: [47.8017, 13.0395], fame: 3, minutes: 130, tags: [science, animals], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Reptiles and experiments for rainy days", about: "An aquarium and a science centre fill a former convent." }
  - { name: Mirabell Palace concert, is: show, area: Neustadt, at: [47.8057, 13.0418], fame: 3, minutes: 90, tags: [music], setting: indoor, price: 3, hours: "We-Su 20:00-21:30", best: evening, book: advised, kids: dull,
      why: "Chamber music where the Mozarts played", about: "Small ensembles perform in the gilded Marble Hall on most evenings." }
  - { name: Grünmarkt, is: market, area: Altstadt, at: [47.7994, 13.0432], fame: 2, minutes: 25, tags: [food], setting: outdoor, price: 0, hours: "Mo-Fr 08:00-18:00; Sa 07:00-14:00", best: morning,
      why: "Giant pretzels before a white church", about: "Saturday has by far the most stalls." }
eateries:
  - { name: Augustiner Bräustübl, area: Altstadt, at: [47.8055, 13.0335], cuisine: [austrian], price: 1, serves: [dinner, drinks], hours: "15:00-22:30",
      why: "Rinse your mug, then pick a food stall" }
  - { name: St. Peter Stiftskulinarium, area: Altstadt, at: [47.7966, 13.0443], cuisine: [austrian], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "An inn that dates itself to 803" }
  - { name: Café Tomaselli, area: Altstadt, at: [47.7992, 13.0450], cuisine: [cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-18:30",
      why: "Cakes brought round on a tray" }
  - { name: Bärenwirt, area: Altstadt, at: [47.8062, 13.0350], cuisine: [austrian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-14:00,17:30-21:30",
      why: "Fried chicken in a basket" }
  - { name: Balkan Grill, area: Altstadt, at: [47.8001, 13.0410], cuisine: [sausages], price: 1, serves: [lunch, snack], hours: "Mo-Sa 11:00-18:00",
      why: "The hatch that started the Bosna" }
