from namiar.cli import main

main()
